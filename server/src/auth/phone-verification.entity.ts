import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

/** An identity verification in progress. The nullable columns are set once the SMS code is verified. */
@Entity('phone_verifications')
export class PhoneVerification {
  /** Equals the id of its verification code. */
  @PrimaryColumn('uuid')
  id: string;

  @Column('text')
  name: string;

  @Column('date')
  birthDate: string;

  @Column('text')
  encryptedPhone: string;

  @Index()
  @Column('text')
  phoneHash: string;

  @Column('text', { nullable: true })
  encryptedCi: string | null;

  @Column('text', { nullable: true, unique: true })
  tokenHash: string | null;

  @Column(INSTANT_COLUMN)
  expiresAt: Date;
}
