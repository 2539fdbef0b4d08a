import type { MigrationInterface, QueryRunner } from 'typeorm';

export class UserPhoneIndex1799433600000 implements MigrationInterface {
  name = 'UserPhoneIndex1799433600000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_0e438a8460e5816e07aeb6b334" ON "users" ("phone_hash")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0e438a8460e5816e07aeb6b334"
        `);
  }
}
