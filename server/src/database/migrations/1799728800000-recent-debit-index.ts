import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RecentDebitIndex1799728800000 implements MigrationInterface {
  name = 'RecentDebitIndex1799728800000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_c3bd242247e9ed79eefd8ada6b" ON "transactions" ("user_id", "at")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c3bd242247e9ed79eefd8ada6b"
        `);
  }
}
