import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ClaimsIrpAndStaff1799434800000 implements MigrationInterface {
  name = 'ClaimsIrpAndStaff1799434800000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9f2c888549176edd61a9c8e25a"
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."audit_entries_action_enum" AS ENUM(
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
                'staff_reset'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "audit_entries" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "staff_id" uuid NOT NULL,
                "staff_name" text NOT NULL,
                "action" "public"."audit_entries_action_enum" NOT NULL,
                "target_id" uuid NOT NULL,
                "target_label" text NOT NULL,
                "amount_krw" numeric(18, 0),
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6b1623bcad4d04530b76548d619" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3779799fdec4f8efa579812bd3" ON "audit_entries" ("at", "id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."files_mime_enum" AS ENUM('image/jpeg', 'image/png', 'application/pdf')
        `);
    await queryRunner.query(`
            CREATE TABLE "files" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "mime" "public"."files_mime_enum" NOT NULL,
                "size_bytes" integer NOT NULL,
                "content_hash" text NOT NULL,
                "key_id" text NOT NULL,
                "encrypted_content" bytea NOT NULL,
                "encrypted_thumbnail" bytea,
                CONSTRAINT "PK_6c16b9093a142e0e7613b04a3d9" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."staff_accounts_roles_enum" AS ENUM('reviewer', 'editor', 'admin')
        `);
    await queryRunner.query(`
            CREATE TABLE "staff_accounts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "name" text NOT NULL,
                "roles" "public"."staff_accounts_roles_enum" array NOT NULL,
                "is_active" boolean NOT NULL DEFAULT true,
                "password_hash" text,
                "encrypted_totp_secret" text NOT NULL,
                "last_totp_counter" integer NOT NULL DEFAULT '0',
                "setup_token_hash" text,
                "setup_expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_2ec5d5e2e0748521c1089ea63c8" UNIQUE ("email"),
                CONSTRAINT "UQ_456123bb64dae9ec4eab50a70c9" UNIQUE ("setup_token_hash"),
                CONSTRAINT "PK_25e92938ce9b35cca161db052ed" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."claims_state_enum" AS ENUM(
                'draft',
                'submitted',
                'in_review',
                'more_info',
                'approved',
                'rejected',
                'paid'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."claims_treatment_type_enum" AS ENUM(
                'outpatient',
                'inpatient',
                'surgery',
                'fracture_or_burn',
                'cancer',
                'disability'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "claims" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence_number" SERIAL NOT NULL,
                "claim_no" text,
                "user_id" uuid NOT NULL,
                "contract_id" uuid NOT NULL,
                "state" "public"."claims_state_enum" NOT NULL,
                "version" integer NOT NULL DEFAULT '0',
                "accident_date" date,
                "treatment_type" "public"."claims_treatment_type_enum",
                "description" text NOT NULL DEFAULT '',
                "payout_account_id" uuid,
                "due_date" date,
                "reviewer_id" uuid,
                "benefit_name" text,
                "approved_amount_krw" numeric(18, 0),
                "paid_amount_krw" numeric(18, 0),
                "is_payout_refused" boolean NOT NULL DEFAULT false,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_d0117c6acab26adef77dabc553d" UNIQUE ("claim_no"),
                CONSTRAINT "PK_96c91970c0dcb2f69fdccd0a698" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_118bf32f9f4e01a36479d7389b" ON "claims" ("contract_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d26f43b99295bf8b4d0f6f00d4" ON "claims" ("due_date", "sequence_number")
            WHERE state IN ('submitted', 'in_review')
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e19d7f816f05437998c350481a" ON "claims" ("state", "due_date", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c017562518f97a7466de9891d3" ON "claims" ("user_id", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE TABLE "claim_documents" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence_number" SERIAL NOT NULL,
                "claim_id" uuid NOT NULL,
                "upload_id" uuid NOT NULL,
                "file_id" uuid NOT NULL,
                "file_name" text NOT NULL,
                "submitted_in_version" integer,
                CONSTRAINT "UQ_45113c280a9300b8a0c4d9c3189" UNIQUE ("claim_id", "upload_id"),
                CONSTRAINT "REL_9be8c44691a6b3e86ebf95ee47" UNIQUE ("file_id"),
                CONSTRAINT "PK_926ac9a44ec173769f00b65b841" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."claim_events_state_enum" AS ENUM(
                'draft',
                'submitted',
                'in_review',
                'more_info',
                'approved',
                'rejected',
                'paid'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "claim_events" (
                "claim_id" uuid NOT NULL,
                "version" integer NOT NULL,
                "state" "public"."claim_events_state_enum" NOT NULL,
                "message" text,
                "staff_name" text,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_97e77724149afa3ba4f11f4850b" PRIMARY KEY ("claim_id", "version")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."irp_applications_state_enum" AS ENUM('draft', 'submitted', 'approved', 'rejected')
        `);
    await queryRunner.query(`
            CREATE TABLE "irp_applications" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence_number" SERIAL NOT NULL,
                "application_no" text,
                "user_id" uuid NOT NULL,
                "state" "public"."irp_applications_state_enum" NOT NULL,
                "version" integer NOT NULL DEFAULT '0',
                "employer" text,
                "linked_account_id" uuid NOT NULL,
                "monthly_krw" numeric(18, 0) NOT NULL,
                "id_photo_id" uuid,
                "due_date" date,
                "reviewer_name" text,
                "rejection_reason" text,
                "contract_id" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "submitted_at" TIMESTAMP(3) WITH TIME ZONE,
                "decided_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_4474afe696891a64e1a946c8046" UNIQUE ("application_no"),
                CONSTRAINT "REL_8219815e1de49eaaefd7c60fdd" UNIQUE ("id_photo_id"),
                CONSTRAINT "PK_cbfbedece557a2a388f21f6631b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a4be3cb17d06559f8d33d06260" ON "irp_applications" ("state", "due_date", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0a475e0e5382dce4856b599662" ON "irp_applications" ("user_id", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."notifications_kind_enum" AS ENUM(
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
            CREATE TABLE "notifications" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "kind" "public"."notifications_kind_enum" NOT NULL,
                "target_id" uuid,
                "is_read" boolean NOT NULL DEFAULT false,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f3022f7421d5858dafd6211fb0" ON "notifications" ("user_id", "at")
        `);
    await queryRunner.query(`
            CREATE TABLE "staff_sessions" (
                "token_hash" text NOT NULL,
                "account_id" uuid NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "last_used_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_c435ca5b3c71d72635df8d4119d" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ac8c47ec9f306a17680e335826" ON "staff_sessions" ("account_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "transactions"
            ADD "claim_id" uuid
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_05864e4497468f35f40475811d" ON "transactions" ("claim_id")
            WHERE claim_id IS NOT NULL
                AND state <> 'failed'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0f994165b79eb2a503f0cf957e" ON "transactions" ("at")
            WHERE state = 'pending'
                AND kind = 'payout'
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_d84985eeb0b0e39bbe5e22874e" ON "transactions" ("user_id", "contract_id")
            WHERE state = 'pending'
                AND kind <> 'payout'
        `);
    await queryRunner.query(`
            ALTER TABLE "claims"
            ADD CONSTRAINT "FK_6b6d7ad7d8c3982b44194fd542c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claims"
            ADD CONSTRAINT "FK_118bf32f9f4e01a36479d7389b5" FOREIGN KEY ("contract_id") REFERENCES "contracts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claims"
            ADD CONSTRAINT "FK_2de01608590c64fc1b228e24474" FOREIGN KEY ("payout_account_id") REFERENCES "payment_accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claims"
            ADD CONSTRAINT "FK_101b85ed9a1f068fd22c65a1681" FOREIGN KEY ("reviewer_id") REFERENCES "staff_accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents"
            ADD CONSTRAINT "FK_9dfdd8ea365fd3699275a15b1c7" FOREIGN KEY ("claim_id") REFERENCES "claims"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents"
            ADD CONSTRAINT "FK_9be8c44691a6b3e86ebf95ee473" FOREIGN KEY ("file_id") REFERENCES "files"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_events"
            ADD CONSTRAINT "FK_fc4b5cdff8954c3719def21fc0d" FOREIGN KEY ("claim_id") REFERENCES "claims"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications"
            ADD CONSTRAINT "FK_a1c3920ba7b02423fc91b5caca3" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications"
            ADD CONSTRAINT "FK_a6ad206a4689defdc9594d17ef2" FOREIGN KEY ("linked_account_id") REFERENCES "payment_accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications"
            ADD CONSTRAINT "FK_8219815e1de49eaaefd7c60fdd3" FOREIGN KEY ("id_photo_id") REFERENCES "files"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications"
            ADD CONSTRAINT "FK_9c843139a2d35b3a8c4983b5a75" FOREIGN KEY ("contract_id") REFERENCES "contracts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications"
            ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "staff_sessions"
            ADD CONSTRAINT "FK_ac8c47ec9f306a17680e3358262" FOREIGN KEY ("account_id") REFERENCES "staff_accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    // TypeORM has no declaration for triggers. This one keeps the audit log append-only.
    await queryRunner.query(`
            CREATE FUNCTION "refuse_audit_change"() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                RAISE EXCEPTION '% is not allowed on append-only table audit_entries', TG_OP;
            END $$
        `);
    await queryRunner.query(`
            CREATE TRIGGER "audit_entries_append_only"
            BEFORE UPDATE OR DELETE OR TRUNCATE ON "audit_entries"
            FOR EACH STATEMENT EXECUTE FUNCTION "refuse_audit_change"()
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP FUNCTION "refuse_audit_change"() CASCADE
        `);
    await queryRunner.query(`
            ALTER TABLE "staff_sessions" DROP CONSTRAINT "FK_ac8c47ec9f306a17680e3358262"
        `);
    await queryRunner.query(`
            ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications" DROP CONSTRAINT "FK_9c843139a2d35b3a8c4983b5a75"
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications" DROP CONSTRAINT "FK_8219815e1de49eaaefd7c60fdd3"
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications" DROP CONSTRAINT "FK_a6ad206a4689defdc9594d17ef2"
        `);
    await queryRunner.query(`
            ALTER TABLE "irp_applications" DROP CONSTRAINT "FK_a1c3920ba7b02423fc91b5caca3"
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_events" DROP CONSTRAINT "FK_fc4b5cdff8954c3719def21fc0d"
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents" DROP CONSTRAINT "FK_9be8c44691a6b3e86ebf95ee473"
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents" DROP CONSTRAINT "FK_9dfdd8ea365fd3699275a15b1c7"
        `);
    await queryRunner.query(`
            ALTER TABLE "claims" DROP CONSTRAINT "FK_101b85ed9a1f068fd22c65a1681"
        `);
    await queryRunner.query(`
            ALTER TABLE "claims" DROP CONSTRAINT "FK_2de01608590c64fc1b228e24474"
        `);
    await queryRunner.query(`
            ALTER TABLE "claims" DROP CONSTRAINT "FK_118bf32f9f4e01a36479d7389b5"
        `);
    await queryRunner.query(`
            ALTER TABLE "claims" DROP CONSTRAINT "FK_6b6d7ad7d8c3982b44194fd542c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d84985eeb0b0e39bbe5e22874e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0f994165b79eb2a503f0cf957e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_05864e4497468f35f40475811d"
        `);
    await queryRunner.query(`
            ALTER TABLE "transactions" DROP COLUMN "claim_id"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ac8c47ec9f306a17680e335826"
        `);
    await queryRunner.query(`
            DROP TABLE "staff_sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f3022f7421d5858dafd6211fb0"
        `);
    await queryRunner.query(`
            DROP TABLE "notifications"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."notifications_kind_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0a475e0e5382dce4856b599662"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a4be3cb17d06559f8d33d06260"
        `);
    await queryRunner.query(`
            DROP TABLE "irp_applications"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."irp_applications_state_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "claim_events"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."claim_events_state_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "claim_documents"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c017562518f97a7466de9891d3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e19d7f816f05437998c350481a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d26f43b99295bf8b4d0f6f00d4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_118bf32f9f4e01a36479d7389b"
        `);
    await queryRunner.query(`
            DROP TABLE "claims"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."claims_treatment_type_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."claims_state_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "staff_accounts"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."staff_accounts_roles_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "files"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."files_mime_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3779799fdec4f8efa579812bd3"
        `);
    await queryRunner.query(`
            DROP TABLE "audit_entries"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."audit_entries_action_enum"
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_9f2c888549176edd61a9c8e25a" ON "transactions" USING btree ("user_id", "contract_id")
            WHERE (state = 'pending'::transactions_state_enum)
        `);
  }
}
