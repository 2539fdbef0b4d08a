import type { MigrationInterface, QueryRunner } from 'typeorm';

export class WorkerHeartbeats1799714400000 implements MigrationInterface {
  name = 'WorkerHeartbeats1799714400000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "worker_heartbeats" (
                "pool_id" text NOT NULL,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_70924394f718b80e6e601d26cbb" PRIMARY KEY ("pool_id")
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "worker_heartbeats"
        `);
  }
}
