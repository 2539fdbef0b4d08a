import type { MigrationInterface, QueryRunner } from 'typeorm';

const CLAIM_SEARCH_COLUMNS = { claims: 'claim_no', contracts: 'contract_no', users: 'name' };
const CULTURE_SEARCH_COLUMNS = ['title', 'author', 'venue'];
const SNAPSHOT_KEY_NAME = 'PK_8b5ff9d24261e6691394c6c7791';

function createSearchExpression(column: string): string {
  return `lower(replace(replace("${column}", '-', ''), ' ', ''))`;
}

export class ReadIndexes1799725200000 implements MigrationInterface {
  name = 'ReadIndexes1799725200000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    // The cost makes the planner prefer an index to calling the function for every row.
    await queryRunner.query(`
      CREATE FUNCTION list_short_substrings(value text) RETURNS text[]
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
      AS $$
        SELECT ARRAY(SELECT substr(value, start, size) FROM generate_series(1, length(value)) start, generate_series(1, 2) size)
      $$
    `);
    for (const [table, column] of Object.entries(CLAIM_SEARCH_COLUMNS)) {
      await queryRunner.query(`
        CREATE INDEX "${table}_short_search" ON "${table}"
        USING gin (list_short_substrings(${createSearchExpression(column)}))
      `);
    }

    // Items are read far more often than written, and every search would scan a list of pending index entries.
    const expressions = CULTURE_SEARCH_COLUMNS.map(createSearchExpression);
    await queryRunner.query(`
      CREATE INDEX "culture_items_search" ON "culture_items"
      USING gin (${expressions.map((expression) => `${expression} gin_trgm_ops`).join(', ')}) WITH (fastupdate = off)
    `);
    await queryRunner.query(`
      CREATE INDEX "culture_items_short_search" ON "culture_items"
      USING gin (${expressions.map((expression) => `list_short_substrings(${expression})`).join(', ')}) WITH (fastupdate = off)
    `);

    await queryRunner.query(`CREATE INDEX "claims_due_date" ON "claims" ("due_date", "sequence_number")`);
    await queryRunner.query(`CREATE INDEX "notifications_unread" ON "notifications" ("user_id") WHERE NOT is_read`);
    await queryRunner.query(`
      ALTER TABLE "net_worth_snapshots"
      DROP CONSTRAINT "${SNAPSHOT_KEY_NAME}",
      ADD CONSTRAINT "${SNAPSHOT_KEY_NAME}" PRIMARY KEY ("user_id", "date") INCLUDE ("net_worth_krw")
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE "net_worth_snapshots"
      DROP CONSTRAINT "${SNAPSHOT_KEY_NAME}",
      ADD CONSTRAINT "${SNAPSHOT_KEY_NAME}" PRIMARY KEY ("user_id", "date")
    `);
    await queryRunner.query(
      'DROP INDEX "notifications_unread", "claims_due_date", "culture_items_short_search", "culture_items_search"',
    );
    for (const table of Object.keys(CLAIM_SEARCH_COLUMNS)) {
      await queryRunner.query(`DROP INDEX "${table}_short_search"`);
    }
    await queryRunner.query('DROP FUNCTION list_short_substrings');
  }
}
