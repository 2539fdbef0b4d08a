import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AssetsScheduleAndDeletion1799611200000 implements MigrationInterface {
  name = 'AssetsScheduleAndDeletion1799611200000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."assets_category_enum" AS ENUM(
                'deposit',
                'investment',
                'insurance',
                'pension',
                'loan',
                'card',
                'real_estate',
                'vehicle',
                'cash_foreign',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "assets" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "connection_id" uuid,
                "holding_hash" text,
                "category" "public"."assets_category_enum" NOT NULL,
                "name" text NOT NULL,
                "name_en" text,
                "amount" numeric NOT NULL,
                "currency" text NOT NULL,
                "due_date" date,
                "policy" jsonb,
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_cd31355d48812ccf2506ea87812" UNIQUE ("connection_id", "holding_hash"),
                CONSTRAINT "PK_da96729a8b113377cfb6a62439c" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_95e68ec694262926f1af7176a1" ON "assets" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."connections_industry_enum" AS ENUM('bank', 'card', 'invest', 'insu')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."connections_state_enum" AS ENUM('linking', 'active', 'expired', 'error')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."connections_consent_method_enum" AS ENUM('pin', 'biometric', 'joint_cert')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."connections_consent_scope_enum" AS ENUM('all', 'deposits')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."connections_sync_type_enum" AS ENUM('user-consent', 'user-refresh', 'scheduled')
        `);
    await queryRunner.query(`
            CREATE TABLE "connections" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "institution_code" text NOT NULL,
                "institution_name" text NOT NULL,
                "institution_name_en" text NOT NULL,
                "industry" "public"."connections_industry_enum" NOT NULL,
                "state" "public"."connections_state_enum" NOT NULL,
                "consent_until" date NOT NULL,
                "consent_method" "public"."connections_consent_method_enum" NOT NULL,
                "consent_scope" "public"."connections_consent_scope_enum" NOT NULL,
                "is_consent_delivered" boolean NOT NULL,
                "encrypted_tokens" text,
                "encrypted_responses" text,
                "sync_id" uuid,
                "sync_type" "public"."connections_sync_type_enum" NOT NULL,
                "sync_fail_count" integer NOT NULL,
                "sync_requested_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "sync_started_at" TIMESTAMP(3) WITH TIME ZONE,
                "last_sync_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_71a6b539a2164a597f36140eac2" UNIQUE ("user_id", "institution_code"),
                CONSTRAINT "PK_0a1f844af3122354cbd487a8d03" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e6876ac561ad4efde83568ab09" ON "connections" ("sync_requested_at", "sync_id")
            WHERE sync_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c087d85ec07008099d64e123ef" ON "connections" ("sync_requested_at")
            WHERE sync_id IS NULL
                AND state <> 'expired'
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."deletion_requests_state_enum" AS ENUM('received', 'done')
        `);
    await queryRunner.query(`
            CREATE TABLE "deletion_requests" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "state" "public"."deletion_requests_state_enum" NOT NULL,
                "closes_account" boolean NOT NULL,
                "requested_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "data_deleted_at" TIMESTAMP(3) WITH TIME ZONE,
                "done_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_f8ee986c713abeb93129e4bab0b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_2fabeb8dd18d0a3be2831706be" ON "deletion_requests" ("user_id")
            WHERE state = 'received'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f39b185459088a20dd2839fa7f" ON "deletion_requests" ("user_id", "requested_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "exchange_rates" (
                "currency" text NOT NULL,
                "unit_count" integer NOT NULL,
                "rate_krw" numeric NOT NULL,
                "rate_date" date NOT NULL,
                CONSTRAINT "PK_2badd7fe7d9fce6aa939a3f9d9c" PRIMARY KEY ("currency")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "profile_photos" (
                "user_id" uuid NOT NULL,
                "file_id" uuid NOT NULL,
                CONSTRAINT "REL_04b0f43e5c0231c687065e68e3" UNIQUE ("file_id"),
                CONSTRAINT "PK_0a89ee3cad656bab0edbce226a4" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "retirement_plans" (
                "user_id" uuid NOT NULL,
                "target_age" integer NOT NULL,
                "target_monthly_krw" numeric(18, 0) NOT NULL,
                "public_pension_monthly_krw" numeric(18, 0) NOT NULL,
                CONSTRAINT "PK_85a84fa3e7e02bc6a7da7c14bcd" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."schedule_items_repeat_enum" AS ENUM('none', 'monthly', 'yearly')
        `);
    await queryRunner.query(`
            CREATE TABLE "schedule_items" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "title" text NOT NULL,
                "date" date NOT NULL,
                "amount_krw" numeric(18, 0),
                "repeat" "public"."schedule_items_repeat_enum" NOT NULL,
                CONSTRAINT "PK_035b2d214f67bd7ef775cb44ab1" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_863d22721ec6104dfc709e9a57" ON "schedule_items" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "closed_account_tokens" (
                "token_hash" text NOT NULL,
                "closed_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_16a8ac9112dfb72144feabbc09a" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries"
            ADD "roles" text array
        `);
    await queryRunner.query(`
            ALTER TABLE "contracts"
            ADD "is_retained" boolean NOT NULL DEFAULT false
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."notifications_kind_enum"
            ADD VALUE 'data_deleted'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."notifications_kind_enum"
            ADD VALUE 'account_closed'
        `);
    await queryRunner.query(`
            ALTER TABLE "assets"
            ADD CONSTRAINT "FK_95e68ec694262926f1af7176a1e" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "assets"
            ADD CONSTRAINT "FK_65ccfff215b0230059e25d38151" FOREIGN KEY ("connection_id") REFERENCES "connections"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "connections"
            ADD CONSTRAINT "FK_86337b5c9ed96b6fb381a40ae61" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "deletion_requests"
            ADD CONSTRAINT "FK_b0424e6ba3a534e36f16ce65c65" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "profile_photos"
            ADD CONSTRAINT "FK_0a89ee3cad656bab0edbce226a4" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "profile_photos"
            ADD CONSTRAINT "FK_04b0f43e5c0231c687065e68e36" FOREIGN KEY ("file_id") REFERENCES "files"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "retirement_plans"
            ADD CONSTRAINT "FK_85a84fa3e7e02bc6a7da7c14bcd" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "schedule_items"
            ADD CONSTRAINT "FK_863d22721ec6104dfc709e9a572" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "schedule_items" DROP CONSTRAINT "FK_863d22721ec6104dfc709e9a572"
        `);
    await queryRunner.query(`
            ALTER TABLE "retirement_plans" DROP CONSTRAINT "FK_85a84fa3e7e02bc6a7da7c14bcd"
        `);
    await queryRunner.query(`
            ALTER TABLE "profile_photos" DROP CONSTRAINT "FK_04b0f43e5c0231c687065e68e36"
        `);
    await queryRunner.query(`
            ALTER TABLE "profile_photos" DROP CONSTRAINT "FK_0a89ee3cad656bab0edbce226a4"
        `);
    await queryRunner.query(`
            ALTER TABLE "deletion_requests" DROP CONSTRAINT "FK_b0424e6ba3a534e36f16ce65c65"
        `);
    await queryRunner.query(`
            ALTER TABLE "connections" DROP CONSTRAINT "FK_86337b5c9ed96b6fb381a40ae61"
        `);
    await queryRunner.query(`
            ALTER TABLE "assets" DROP CONSTRAINT "FK_65ccfff215b0230059e25d38151"
        `);
    await queryRunner.query(`
            ALTER TABLE "assets" DROP CONSTRAINT "FK_95e68ec694262926f1af7176a1e"
        `);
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
                'security_device_suspended'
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
            ALTER TABLE "contracts" DROP COLUMN "is_retained"
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries" DROP COLUMN "roles"
        `);
    await queryRunner.query(`
            DROP TABLE "closed_account_tokens"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_863d22721ec6104dfc709e9a57"
        `);
    await queryRunner.query(`
            DROP TABLE "schedule_items"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."schedule_items_repeat_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "retirement_plans"
        `);
    await queryRunner.query(`
            DROP TABLE "profile_photos"
        `);
    await queryRunner.query(`
            DROP TABLE "exchange_rates"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f39b185459088a20dd2839fa7f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2fabeb8dd18d0a3be2831706be"
        `);
    await queryRunner.query(`
            DROP TABLE "deletion_requests"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."deletion_requests_state_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c087d85ec07008099d64e123ef"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e6876ac561ad4efde83568ab09"
        `);
    await queryRunner.query(`
            DROP TABLE "connections"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."connections_sync_type_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."connections_consent_scope_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."connections_consent_method_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."connections_state_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."connections_industry_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_95e68ec694262926f1af7176a1"
        `);
    await queryRunner.query(`
            DROP TABLE "assets"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."assets_category_enum"
        `);
  }
}
