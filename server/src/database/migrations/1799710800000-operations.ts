import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Operations1799710800000 implements MigrationInterface {
  name = 'Operations1799710800000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'transaction_retried'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'payout_retried'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'refused_payout_retried'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'message_retried'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'deletion_retried'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'exchange_rates_retried'
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries"
            ALTER COLUMN "target_id" DROP NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0735b11c1c27ab56be9819a6e3" ON "claims" ("is_payout_refused")
            WHERE is_payout_refused
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0735b11c1c27ab56be9819a6e3"
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries"
            ALTER COLUMN "target_id"
            SET NOT NULL
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."audit_entries_action_enum_old" AS ENUM(
                'claim_in_review',
                'claim_more_info',
                'claim_approved',
                'claim_rejected',
                'claim_document_viewed',
                'irp_approved',
                'irp_rejected',
                'irp_photo_viewed',
                'staff_created',
                'staff_updated',
                'staff_reset',
                'culture_published',
                'culture_unpublished'
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries"
            ALTER COLUMN "action" TYPE "public"."audit_entries_action_enum_old" USING "action"::"text"::"public"."audit_entries_action_enum_old"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."audit_entries_action_enum"
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum_old"
            RENAME TO "audit_entries_action_enum"
        `);
  }
}
