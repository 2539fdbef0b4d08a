import type { MigrationInterface, QueryRunner } from 'typeorm';

export class NetWorthHistoryAndTaxProfiles1799703600000 implements MigrationInterface {
  name = 'NetWorthHistoryAndTaxProfiles1799703600000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "net_worth_snapshots" (
                "user_id" uuid NOT NULL,
                "date" date NOT NULL,
                "net_worth_krw" numeric NOT NULL,
                CONSTRAINT "PK_8b5ff9d24261e6691394c6c7791" PRIMARY KEY ("user_id", "date")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."tax_profiles_salary_band_enum" AS ENUM('lower', 'higher')
        `);
    await queryRunner.query(`
            CREATE TABLE "tax_profiles" (
                "user_id" uuid NOT NULL,
                "salary_band" "public"."tax_profiles_salary_band_enum" NOT NULL,
                CONSTRAINT "PK_802dcff2ccc8430ef1f0be823db" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "net_worth_snapshots"
            ADD CONSTRAINT "FK_23cf13b7decbcb9a58d208c50e9" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "tax_profiles"
            ADD CONSTRAINT "FK_802dcff2ccc8430ef1f0be823db" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "tax_profiles" DROP CONSTRAINT "FK_802dcff2ccc8430ef1f0be823db"
        `);
    await queryRunner.query(`
            ALTER TABLE "net_worth_snapshots" DROP CONSTRAINT "FK_23cf13b7decbcb9a58d208c50e9"
        `);
    await queryRunner.query(`
            DROP TABLE "tax_profiles"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."tax_profiles_salary_band_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "net_worth_snapshots"
        `);
  }
}
