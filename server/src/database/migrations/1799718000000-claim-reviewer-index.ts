import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ClaimReviewerIndex1799718000000 implements MigrationInterface {
  name = 'ClaimReviewerIndex1799718000000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_5c19b290d599b74cfcc58e65e9" ON "claims" ("reviewer_id")
            WHERE state IN ('submitted', 'in_review')
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5c19b290d599b74cfcc58e65e9"
        `);
  }
}
