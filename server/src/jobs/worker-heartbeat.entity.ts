import { Column, Entity, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

@Entity('worker_heartbeats')
export class WorkerHeartbeat {
  /** The `locked_by` value of the jobs that the worker pool runs. */
  @PrimaryColumn('text')
  poolId: string;

  @Column(INSTANT_COLUMN)
  at: Date;
}
