import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Culture1799614800000 implements MigrationInterface {
  name = 'Culture1799614800000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."culture_items_kind_enum" AS ENUM(
                'book',
                'exhibition',
                'performance',
                'literature'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."culture_items_language_enum" AS ENUM('ko', 'en')
        `);
    await queryRunner.query(`
            CREATE TABLE "culture_items" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence_number" SERIAL NOT NULL,
                "content_hash" text NOT NULL,
                "version" integer NOT NULL DEFAULT '0',
                "kind" "public"."culture_items_kind_enum" NOT NULL,
                "language" "public"."culture_items_language_enum" NOT NULL,
                "title" text NOT NULL,
                "body" text NOT NULL,
                "author" text,
                "venue" text,
                "start_date" date,
                "end_date" date,
                "source" text,
                "image_id" uuid,
                "publish_date" date,
                "daily_date" date,
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_2c324aad025ea2c7528b671ef6c" UNIQUE ("content_hash"),
                CONSTRAINT "UQ_f8aa4e0663d3f041b371289008b" UNIQUE ("language", "daily_date"),
                CONSTRAINT "REL_e66ca2359c49698873005d185c" UNIQUE ("image_id"),
                CONSTRAINT "PK_5a47ac57f676e5635c9ff2291c2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_af311220fa4c9da9bbb507ca56" ON "culture_items" ("language", "publish_date", "sequence_number")
        `);
    await queryRunner.query(`
            CREATE TABLE "bookmarks" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "culture_item_id" uuid NOT NULL,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_91e01697064a5403facacef981f" UNIQUE ("user_id", "culture_item_id"),
                CONSTRAINT "PK_7f976ef6cecd37a53bd11685f32" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4191ba2a4848c6fa40d3391d18" ON "bookmarks" ("culture_item_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."daily_assignments_language_enum" AS ENUM('ko', 'en')
        `);
    await queryRunner.query(`
            CREATE TABLE "daily_assignments" (
                "language" "public"."daily_assignments_language_enum" NOT NULL,
                "date" date NOT NULL,
                "item_id" uuid NOT NULL,
                CONSTRAINT "PK_4fb95059f46f707a0b4e3889175" PRIMARY KEY ("language", "date")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a7349a50ae9a075998a8d2504a" ON "daily_assignments" ("item_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "notification_prefs" (
                "device_id" text NOT NULL,
                "user_id" uuid,
                "daily_literature" boolean NOT NULL,
                "send_hour" integer NOT NULL,
                CONSTRAINT "PK_df398a90d3d16fcd32af3e95c10" PRIMARY KEY ("device_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_08aa9b88bddce108c313eb9835" ON "notification_prefs" ("user_id")
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'culture_published'
        `);
    await queryRunner.query(`
            ALTER TYPE "public"."audit_entries_action_enum"
            ADD VALUE 'culture_unpublished'
        `);
    await queryRunner.query(`
            ALTER TABLE "culture_items"
            ADD CONSTRAINT "FK_e66ca2359c49698873005d185c0" FOREIGN KEY ("image_id") REFERENCES "files"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "bookmarks"
            ADD CONSTRAINT "FK_58a0fbaee65cd8959a870ee678c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "bookmarks"
            ADD CONSTRAINT "FK_4191ba2a4848c6fa40d3391d185" FOREIGN KEY ("culture_item_id") REFERENCES "culture_items"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "daily_assignments"
            ADD CONSTRAINT "FK_a7349a50ae9a075998a8d2504ab" FOREIGN KEY ("item_id") REFERENCES "culture_items"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notification_prefs"
            ADD CONSTRAINT "FK_08aa9b88bddce108c313eb9835c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "notification_prefs" DROP CONSTRAINT "FK_08aa9b88bddce108c313eb9835c"
        `);
    await queryRunner.query(`
            ALTER TABLE "daily_assignments" DROP CONSTRAINT "FK_a7349a50ae9a075998a8d2504ab"
        `);
    await queryRunner.query(`
            ALTER TABLE "bookmarks" DROP CONSTRAINT "FK_4191ba2a4848c6fa40d3391d185"
        `);
    await queryRunner.query(`
            ALTER TABLE "bookmarks" DROP CONSTRAINT "FK_58a0fbaee65cd8959a870ee678c"
        `);
    await queryRunner.query(`
            ALTER TABLE "culture_items" DROP CONSTRAINT "FK_e66ca2359c49698873005d185c0"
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
                'staff_reset'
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
    await queryRunner.query(`
            DROP INDEX "public"."IDX_08aa9b88bddce108c313eb9835"
        `);
    await queryRunner.query(`
            DROP TABLE "notification_prefs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a7349a50ae9a075998a8d2504a"
        `);
    await queryRunner.query(`
            DROP TABLE "daily_assignments"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."daily_assignments_language_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4191ba2a4848c6fa40d3391d18"
        `);
    await queryRunner.query(`
            DROP TABLE "bookmarks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_af311220fa4c9da9bbb507ca56"
        `);
    await queryRunner.query(`
            DROP TABLE "culture_items"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."culture_items_language_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."culture_items_kind_enum"
        `);
  }
}
