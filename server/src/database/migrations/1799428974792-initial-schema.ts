import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799428974792 implements MigrationInterface {
  name = 'InitialSchema1799428974792';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "phone_verifications" (
                "id" uuid NOT NULL,
                "name" text NOT NULL,
                "birth_date" date NOT NULL,
                "encrypted_phone" text NOT NULL,
                "phone_hash" text NOT NULL,
                "encrypted_ci" text,
                "token_hash" text,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_0aa70142fad0273787d3d63088d" UNIQUE ("token_hash"),
                CONSTRAINT "PK_11ef2c1c5ed828b9636472db666" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1131e53aa53662629d201eef5d" ON "phone_verifications" ("phone_hash")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."users_member_type_enum" AS ENUM('guest', 'member')
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "birth_date" date NOT NULL,
                "encrypted_phone" text NOT NULL,
                "phone_hash" text NOT NULL,
                "encrypted_ci" text NOT NULL,
                "ci_hash" text NOT NULL,
                "member_type" "public"."users_member_type_enum" NOT NULL DEFAULT 'member',
                "simple_pin_hash" text NOT NULL,
                "pin_fail_count" integer NOT NULL DEFAULT '0',
                "pin_locked" boolean NOT NULL DEFAULT false,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_7d7c176036b81c303553d91b2d2" UNIQUE ("ci_hash"),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "contract_sync_states" (
                "user_id" uuid NOT NULL,
                "synced_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_1ca2b48e910ea19b4ec2244aa10" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."contracts_type_enum" AS ENUM('insurance', 'pension', 'loan', 'fund', 'trust')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."contracts_status_enum" AS ENUM('active', 'lapsed', 'matured', 'closed')
        `);
    await queryRunner.query(`
            CREATE TABLE "contracts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "contract_no" text NOT NULL,
                "core_version" bigint NOT NULL,
                "type" "public"."contracts_type_enum" NOT NULL,
                "status" "public"."contracts_status_enum" NOT NULL,
                "product_name" text NOT NULL,
                "product_name_en" text NOT NULL,
                "principal_krw" numeric(18, 0) NOT NULL,
                "balance_krw" numeric(18, 0) NOT NULL,
                "coverage_krw" numeric(18, 0),
                "next_due_date" date,
                "next_due_amount" numeric(18, 0),
                "terms" jsonb NOT NULL,
                "benefits" jsonb NOT NULL,
                CONSTRAINT "UQ_a4d59b0cb011c30557b3ee5640d" UNIQUE ("user_id", "contract_no"),
                CONSTRAINT "PK_2c7b8f3a7b1acdd49497d83d0fb" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "verification_codes" (
                "id" uuid NOT NULL,
                "code_hash" text NOT NULL,
                "fail_count" integer NOT NULL DEFAULT '0',
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_18741b6b8bf1680dbf5057421d7" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "account_verifications" (
                "code_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "bank_code" text NOT NULL,
                "encrypted_account_number" text NOT NULL,
                CONSTRAINT "PK_814c69d85115a4bd459cfaf9e0c" PRIMARY KEY ("code_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "payment_accounts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "core_account_id" text NOT NULL,
                "bank_code" text NOT NULL,
                "bank_name" text NOT NULL,
                "bank_name_en" text NOT NULL,
                "last_four_digits" text NOT NULL,
                "is_default" boolean NOT NULL,
                "is_active" boolean NOT NULL,
                "synced_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_98cf33b0cb9e7f915dfd940fe38" UNIQUE ("user_id", "core_account_id"),
                CONSTRAINT "PK_30d855e954ca88f8d6badbab40e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit_counters" (
                "key" text NOT NULL,
                "request_count" integer NOT NULL,
                "window_ends_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ad665f1998311a7bd0e8265365d" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."devices_platform_enum" AS ENUM('ios', 'android', 'web')
        `);
    await queryRunner.query(`
            CREATE TABLE "devices" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "device_id" text NOT NULL,
                "device_name" text NOT NULL,
                "platform" "public"."devices_platform_enum" NOT NULL,
                "token_hash" text NOT NULL,
                "registered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_26e12813565b42b2a5d82ad2a46" UNIQUE ("token_hash"),
                CONSTRAINT "UQ_c11e8dd1ff625b158b0c160e4e5" UNIQUE ("user_id", "device_id"),
                CONSTRAINT "PK_b1514758245c12daf43486dd1f0" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."login_records_method_enum" AS ENUM(
                'pin',
                'biometric',
                'third_party_cert',
                'financial_cert',
                'joint_cert'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "login_records" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "method" "public"."login_records_method_enum" NOT NULL,
                "device_id" text NOT NULL,
                "phone_hash" text NOT NULL,
                "success" boolean NOT NULL,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7d7b2428dc07f6bf2332e8f6f7f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_18eb107aae01c644bd8126142e" ON "login_records" ("user_id", "at")
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "device_id" uuid NOT NULL,
                "last_used_token_id" uuid,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_97207844c19e5c27d33a07f67c" ON "sessions" ("device_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "refresh_tokens" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "session_id" uuid NOT NULL,
                "predecessor_id" uuid,
                "token_hash" text NOT NULL,
                CONSTRAINT "UQ_a7838d2ba25be1342091b6695f1" UNIQUE ("token_hash"),
                CONSTRAINT "PK_7d8bee0204106019488c4c50ffa" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3bf308fa93da3966f9e76fcfba" ON "refresh_tokens" ("session_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."transactions_kind_enum" AS ENUM(
                'premium',
                'repayment',
                'contribution',
                'buy',
                'redeem',
                'payout'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."transactions_state_enum" AS ENUM('pending', 'done', 'failed')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."transactions_security_step_enum" AS ENUM('none', 'otp', 'card')
        `);
    await queryRunner.query(`
            CREATE TABLE "transactions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "contract_id" uuid NOT NULL,
                "idempotency_key" text,
                "payment_account_id" uuid,
                "kind" "public"."transactions_kind_enum" NOT NULL,
                "amount_krw" numeric(18, 0) NOT NULL,
                "fee_krw" numeric(18, 0) NOT NULL,
                "due_date" date,
                "state" "public"."transactions_state_enum" NOT NULL,
                "security_step" "public"."transactions_security_step_enum" NOT NULL DEFAULT 'none',
                "receipt_no" text,
                "balance_after_krw" numeric(18, 0),
                "failure_reason" text,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_7d51a1a4cd28ecc7947680dea31" UNIQUE ("contract_id", "receipt_no"),
                CONSTRAINT "UQ_6c25b7ddc7ff4bfdd409900ab94" UNIQUE ("user_id", "idempotency_key"),
                CONSTRAINT "PK_a219afd8dd77ed80f5a862f1db9" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e86c95babc0a738c921bdfc1ed" ON "transactions" ("contract_id", "at")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_9f2c888549176edd61a9c8e25a" ON "transactions" ("user_id", "contract_id")
            WHERE state = 'pending'
        `);
    await queryRunner.query(`
            ALTER TABLE "contract_sync_states"
            ADD CONSTRAINT "FK_1ca2b48e910ea19b4ec2244aa10" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "contracts"
            ADD CONSTRAINT "FK_4e1de36dfe48eb55999a95e1056" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "account_verifications"
            ADD CONSTRAINT "FK_814c69d85115a4bd459cfaf9e0c" FOREIGN KEY ("code_id") REFERENCES "verification_codes"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "account_verifications"
            ADD CONSTRAINT "FK_5dfb0dd2e47df6d62dda7aaca55" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment_accounts"
            ADD CONSTRAINT "FK_8408c071e78e2b379efb4a06319" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "devices"
            ADD CONSTRAINT "FK_5e9bee993b4ce35c3606cda194c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "login_records"
            ADD CONSTRAINT "FK_dc23bd22751edad887f1143e268" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_97207844c19e5c27d33a07f67c0" FOREIGN KEY ("device_id") REFERENCES "devices"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "refresh_tokens"
            ADD CONSTRAINT "FK_3bf308fa93da3966f9e76fcfba4" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "transactions"
            ADD CONSTRAINT "FK_e9acc6efa76de013e8c1553ed2b" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "transactions"
            ADD CONSTRAINT "FK_bfe2efd1fdd9675f2f64d75d51c" FOREIGN KEY ("contract_id") REFERENCES "contracts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "transactions" DROP CONSTRAINT "FK_bfe2efd1fdd9675f2f64d75d51c"
        `);
    await queryRunner.query(`
            ALTER TABLE "transactions" DROP CONSTRAINT "FK_e9acc6efa76de013e8c1553ed2b"
        `);
    await queryRunner.query(`
            ALTER TABLE "refresh_tokens" DROP CONSTRAINT "FK_3bf308fa93da3966f9e76fcfba4"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_97207844c19e5c27d33a07f67c0"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            ALTER TABLE "login_records" DROP CONSTRAINT "FK_dc23bd22751edad887f1143e268"
        `);
    await queryRunner.query(`
            ALTER TABLE "devices" DROP CONSTRAINT "FK_5e9bee993b4ce35c3606cda194c"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment_accounts" DROP CONSTRAINT "FK_8408c071e78e2b379efb4a06319"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_verifications" DROP CONSTRAINT "FK_5dfb0dd2e47df6d62dda7aaca55"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_verifications" DROP CONSTRAINT "FK_814c69d85115a4bd459cfaf9e0c"
        `);
    await queryRunner.query(`
            ALTER TABLE "contracts" DROP CONSTRAINT "FK_4e1de36dfe48eb55999a95e1056"
        `);
    await queryRunner.query(`
            ALTER TABLE "contract_sync_states" DROP CONSTRAINT "FK_1ca2b48e910ea19b4ec2244aa10"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9f2c888549176edd61a9c8e25a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e86c95babc0a738c921bdfc1ed"
        `);
    await queryRunner.query(`
            DROP TABLE "transactions"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."transactions_security_step_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."transactions_state_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."transactions_kind_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3bf308fa93da3966f9e76fcfba"
        `);
    await queryRunner.query(`
            DROP TABLE "refresh_tokens"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_97207844c19e5c27d33a07f67c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_18eb107aae01c644bd8126142e"
        `);
    await queryRunner.query(`
            DROP TABLE "login_records"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."login_records_method_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "devices"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."devices_platform_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit_counters"
        `);
    await queryRunner.query(`
            DROP TABLE "payment_accounts"
        `);
    await queryRunner.query(`
            DROP TABLE "account_verifications"
        `);
    await queryRunner.query(`
            DROP TABLE "verification_codes"
        `);
    await queryRunner.query(`
            DROP TABLE "contracts"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."contracts_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."contracts_type_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "contract_sync_states"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."users_member_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1131e53aa53662629d201eef5d"
        `);
    await queryRunner.query(`
            DROP TABLE "phone_verifications"
        `);
  }
}
