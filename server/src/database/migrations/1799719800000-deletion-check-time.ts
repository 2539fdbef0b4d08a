import type { MigrationInterface, QueryRunner } from 'typeorm';

export class DeletionCheckTime1799719800000 implements MigrationInterface {
  name = 'DeletionCheckTime1799719800000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "deletion_requests"
            ADD "checked_at" TIMESTAMP(3) WITH TIME ZONE
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "deletion_requests" DROP COLUMN "checked_at"
        `);
  }
}
