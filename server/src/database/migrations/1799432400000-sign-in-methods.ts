import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SignInMethods1799432400000 implements MigrationInterface {
  name = 'SignInMethods1799432400000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."approval_requests_state_enum" AS ENUM('pending', 'approved', 'declined', 'expired')
        `);
    await queryRunner.query(`
            CREATE TABLE "approval_requests" (
                "token_hash" text NOT NULL,
                "provider" jsonb NOT NULL,
                "provider_request_id" text NOT NULL,
                "user_id" uuid,
                "state" "public"."approval_requests_state_enum" NOT NULL,
                "encrypted_ci" text,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_a825132644568e22d894fdcc95c" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "certificate_transfers" (
                "user_id" uuid NOT NULL,
                "code_id" uuid NOT NULL,
                "encrypted_bundle" text NOT NULL,
                CONSTRAINT "REL_256ef53bf63e175b557fd16957" UNIQUE ("code_id"),
                CONSTRAINT "PK_1e33bd66908c5153c78d176a043" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "challenges" (
                "text" text NOT NULL,
                "scope" text NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7d6ac03ba46135a1392e9b792bd" PRIMARY KEY ("text")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."auth_methods_kind_enum" AS ENUM(
                'pin',
                'biometric',
                'third_party_cert',
                'financial_cert',
                'joint_cert'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "auth_methods" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "kind" "public"."auth_methods_kind_enum" NOT NULL,
                "credential_id" text NOT NULL,
                "provider_name" text,
                "provider_name_en" text,
                "device_id" uuid,
                "public_key" text,
                "active" boolean NOT NULL,
                "registered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_fd843d772df13bd60b62cb4cca8" UNIQUE ("user_id", "kind", "credential_id"),
                CONSTRAINT "PK_17bba9bb4df315ca6603adea735" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1d3ac2340ad84a597ace8ab9c3" ON "auth_methods" ("device_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_abadfd4a84c3916f2636462cef" ON "auth_methods" ("credential_id")
            WHERE kind = 'joint_cert'
                AND active
        `);
    await queryRunner.query(`
            CREATE TABLE "security_device_registrations" (
                "id" uuid NOT NULL,
                "session_id" uuid NOT NULL,
                "authorized_until" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_735cbd4605f67e0be9f09afd467" UNIQUE ("session_id"),
                CONSTRAINT "PK_d5e6ec99b9e977e1054907fa180" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."security_devices_kind_enum" AS ENUM('digital_otp', 'security_card')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."security_devices_status_enum" AS ENUM('active', 'suspended')
        `);
    await queryRunner.query(`
            CREATE TABLE "security_devices" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "kind" "public"."security_devices_kind_enum" NOT NULL,
                "serial" text NOT NULL,
                "status" "public"."security_devices_status_enum" NOT NULL DEFAULT 'active',
                "fail_count" integer NOT NULL DEFAULT '0',
                "registered_at" TIMESTAMP(3) WITH TIME ZONE,
                "device_id" uuid,
                "encrypted_otp_secret" text,
                "last_otp_counter" integer NOT NULL DEFAULT '0',
                "card_code_count" integer,
                "card_challenge" jsonb,
                CONSTRAINT "UQ_523c6dfb2ad86e258dd5347db77" UNIQUE ("user_id", "kind", "serial"),
                CONSTRAINT "PK_1a2707b89afb452a5ca4e6c8883" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b71a3a02510d7a9bc8d15df799" ON "security_devices" ("device_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_f743a1301185bc7285305b3a53" ON "security_devices" ("user_id", "kind")
            WHERE registered_at IS NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD "pin_reset_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            ALTER TABLE "login_records"
            ADD "device_name" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "login_records"
            ALTER COLUMN "device_name" DROP DEFAULT
        `);
    await queryRunner.query(`
            UPDATE "login_records" record
            SET "device_name" = device."device_name"
            FROM "devices" device
            WHERE device."user_id" = record."user_id" AND device."device_id" = record."device_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "devices"
            ALTER COLUMN "token_hash" DROP NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "approval_requests"
            ADD CONSTRAINT "FK_c6740434e173350a435676415c2" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "certificate_transfers"
            ADD CONSTRAINT "FK_1e33bd66908c5153c78d176a043" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "certificate_transfers"
            ADD CONSTRAINT "FK_256ef53bf63e175b557fd169574" FOREIGN KEY ("code_id") REFERENCES "verification_codes"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_methods"
            ADD CONSTRAINT "FK_b8674f88fd00217ae9619f6c3e9" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_methods"
            ADD CONSTRAINT "FK_1d3ac2340ad84a597ace8ab9c32" FOREIGN KEY ("device_id") REFERENCES "devices"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "security_device_registrations"
            ADD CONSTRAINT "FK_735cbd4605f67e0be9f09afd467" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "security_devices"
            ADD CONSTRAINT "FK_6143ad1ef6f122d933239d3b050" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "security_devices"
            ADD CONSTRAINT "FK_b71a3a02510d7a9bc8d15df7991" FOREIGN KEY ("device_id") REFERENCES "devices"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            INSERT INTO "auth_methods" ("user_id", "kind", "credential_id", "active", "registered_at")
            SELECT "id", 'pin', "id", NOT "pin_locked", "created_at" FROM "users"
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "security_devices" DROP CONSTRAINT "FK_b71a3a02510d7a9bc8d15df7991"
        `);
    await queryRunner.query(`
            ALTER TABLE "security_devices" DROP CONSTRAINT "FK_6143ad1ef6f122d933239d3b050"
        `);
    await queryRunner.query(`
            ALTER TABLE "security_device_registrations" DROP CONSTRAINT "FK_735cbd4605f67e0be9f09afd467"
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_methods" DROP CONSTRAINT "FK_1d3ac2340ad84a597ace8ab9c32"
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_methods" DROP CONSTRAINT "FK_b8674f88fd00217ae9619f6c3e9"
        `);
    await queryRunner.query(`
            ALTER TABLE "certificate_transfers" DROP CONSTRAINT "FK_256ef53bf63e175b557fd169574"
        `);
    await queryRunner.query(`
            ALTER TABLE "certificate_transfers" DROP CONSTRAINT "FK_1e33bd66908c5153c78d176a043"
        `);
    await queryRunner.query(`
            ALTER TABLE "approval_requests" DROP CONSTRAINT "FK_c6740434e173350a435676415c2"
        `);
    await queryRunner.query(`
            ALTER TABLE "devices"
            ALTER COLUMN "token_hash"
            SET NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "login_records" DROP COLUMN "device_name"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP COLUMN "pin_reset_at"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f743a1301185bc7285305b3a53"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b71a3a02510d7a9bc8d15df799"
        `);
    await queryRunner.query(`
            DROP TABLE "security_devices"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."security_devices_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."security_devices_kind_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "security_device_registrations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_abadfd4a84c3916f2636462cef"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1d3ac2340ad84a597ace8ab9c3"
        `);
    await queryRunner.query(`
            DROP TABLE "auth_methods"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."auth_methods_kind_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "challenges"
        `);
    await queryRunner.query(`
            DROP TABLE "certificate_transfers"
        `);
    await queryRunner.query(`
            DROP TABLE "approval_requests"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."approval_requests_state_enum"
        `);
  }
}
