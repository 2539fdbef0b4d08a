import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ClaimFilings1799700000000 implements MigrationInterface {
  name = 'ClaimFilings1799700000000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "claims"
            ADD "additional_contract_ids" uuid array NOT NULL DEFAULT '{}'
        `);
    await queryRunner.query(`
            ALTER TABLE "claims"
            ADD "filing_id" uuid
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents" DROP CONSTRAINT "FK_9be8c44691a6b3e86ebf95ee473"
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents" DROP CONSTRAINT "REL_9be8c44691a6b3e86ebf95ee47"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9be8c44691a6b3e86ebf95ee47" ON "claim_documents" ("file_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents"
            ADD CONSTRAINT "FK_9be8c44691a6b3e86ebf95ee473" FOREIGN KEY ("file_id") REFERENCES "files"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "claim_documents" DROP CONSTRAINT "FK_9be8c44691a6b3e86ebf95ee473"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9be8c44691a6b3e86ebf95ee47"
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents"
            ADD CONSTRAINT "REL_9be8c44691a6b3e86ebf95ee47" UNIQUE ("file_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "claim_documents"
            ADD CONSTRAINT "FK_9be8c44691a6b3e86ebf95ee473" FOREIGN KEY ("file_id") REFERENCES "files"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "claims" DROP COLUMN "filing_id"
        `);
    await queryRunner.query(`
            ALTER TABLE "claims" DROP COLUMN "additional_contract_ids"
        `);
  }
}
