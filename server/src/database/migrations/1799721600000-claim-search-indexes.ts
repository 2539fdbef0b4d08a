import type { MigrationInterface, QueryRunner } from 'typeorm';

const SEARCHED_COLUMNS = [
  { table: 'claims', column: 'claim_no' },
  { table: 'contracts', column: 'contract_no' },
  { table: 'users', column: 'name' },
];

export class ClaimSearchIndexes1799721600000 implements MigrationInterface {
  name = 'ClaimSearchIndexes1799721600000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    for (const { table, column } of SEARCHED_COLUMNS) {
      await queryRunner.query(`
        CREATE INDEX "${table}_search" ON "${table}"
        USING gin (lower(replace(replace("${column}", '-', ''), ' ', '')) gin_trgm_ops)
      `);
    }
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    for (const { table } of SEARCHED_COLUMNS) {
      await queryRunner.query(`DROP INDEX "${table}_search"`);
    }
  }
}
