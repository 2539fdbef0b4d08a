import { Column, Entity, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

/** A short code delivered out of band, by SMS or in a bank deposit. */
@Entity('verification_codes')
export class VerificationCode {
  @PrimaryColumn('uuid')
  id: string;

  @Column('text')
  codeHash: string;

  @Column('integer', { default: 0 })
  failCount: number;

  @Column(INSTANT_COLUMN)
  expiresAt: Date;
}
