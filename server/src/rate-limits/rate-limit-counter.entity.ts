import { Column, Entity, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

@Entity('rate_limit_counters')
export class RateLimitCounter {
  @PrimaryColumn('text')
  key: string;

  @Column('integer')
  requestCount: number;

  @Column(INSTANT_COLUMN)
  windowEndsAt: Date;
}
