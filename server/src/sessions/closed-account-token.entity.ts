import { Column, Entity, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

/** A refresh token that ended with its account. It tells the device to erase its credentials, and names no member. */
@Entity('closed_account_tokens')
export class ClosedAccountToken {
  @PrimaryColumn('text')
  tokenHash: string;

  @Column(INSTANT_COLUMN)
  closedAt: Date;
}
