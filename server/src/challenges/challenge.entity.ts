import { Column, Entity, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

/** A random text that a client signs to prove that it holds a key. */
@Entity('challenges')
export class Challenge {
  @PrimaryColumn('text')
  text: string;

  /** What a signature of this challenge authorizes. */
  @Column('text')
  scope: string;

  @Column(INSTANT_COLUMN)
  expiresAt: Date;
}
