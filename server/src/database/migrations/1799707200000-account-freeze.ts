import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AccountFreeze1799707200000 implements MigrationInterface {
  name = 'AccountFreeze1799707200000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD "frozen_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."notifications_kind_enum"
            ADD VALUE 'account_frozen'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."notifications_kind_enum"
            ADD VALUE 'account_freeze_lifted'
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."notifications_kind_enum_old" AS ENUM(
                'claim_more_info',
                'claim_approved',
                'claim_rejected',
                'claim_paid',
                'claim_payout_refused',
                'irp_approved',
                'irp_rejected',
                'transaction_done',
                'transaction_failed',
                'device_added',
                'device_removed',
                'pin_changed',
                'pin_reset',
                'pin_locked',
                'biometrics_enabled',
                'certificate_registered',
                'certificate_removed',
                'security_device_registered',
                'security_device_suspended',
                'data_deleted',
                'account_closed'
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications"
            ALTER COLUMN "kind" TYPE "public"."notifications_kind_enum_old" USING "kind"::"text"::"public"."notifications_kind_enum_old"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."notifications_kind_enum"
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."notifications_kind_enum_old"
            RENAME TO "notifications_kind_enum"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP COLUMN "frozen_at"
        `);
  }
}
