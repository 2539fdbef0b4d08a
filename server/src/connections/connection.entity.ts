import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import {
  CONSENT_SCOPES,
  type ConsentScope,
  INDUSTRIES,
  type Industry,
  TRANSFER_TYPES,
  type TransferType,
} from '../gateways/my-data/my-data.types.js';
import { User } from '../users/user.entity.js';
import { CONNECTION_STATES, type ConnectionState } from './connection-state.js';

const CONSENT_METHODS = ['pin', 'biometric', 'joint_cert'] as const;
export type ConsentMethod = (typeof CONSENT_METHODS)[number];

/** A member's consent to read their holdings at one institution. */
@Entity('connections')
@Unique(['userId', 'institutionCode'])
@Index(['syncRequestedAt'], { where: `sync_id IS NULL AND state <> 'expired'` })
@Index(['syncRequestedAt', 'syncId'], { where: 'sync_id IS NOT NULL' })
export class Connection {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text')
  institutionCode: string;

  @Column('text')
  institutionName: string;

  @Column('text')
  institutionNameEn: string;

  @Column('enum', { enum: INDUSTRIES })
  industry: Industry;

  @Column('enum', { enum: CONNECTION_STATES })
  state: ConnectionState;

  /** The last day of the consent. */
  @Column('date')
  consentUntil: string;

  @Column('enum', { enum: CONSENT_METHODS })
  consentMethod: ConsentMethod;

  /** It stays as consented when a minor comes of age. */
  @Column('enum', { enum: CONSENT_SCOPES })
  consentScope: ConsentScope;

  /** False while `encryptedTokens` is absent or belongs to an earlier consent. */
  @Column('boolean')
  isConsentDelivered: boolean;

  @Column('text', { nullable: true, select: false })
  encryptedTokens: string | null;

  @Column('text', { nullable: true, select: false })
  encryptedResponses: string | null;

  /** Set while a sync is pending. A job writes only while this is the id that it was given. */
  @Column('uuid', { nullable: true })
  syncId: string | null;

  @Column('enum', { enum: TRANSFER_TYPES })
  syncType: TransferType;

  @Column('integer')
  syncFailCount: number;

  @Column(INSTANT_COLUMN)
  syncRequestedAt: Date;

  /** Set by the one job that runs the pending attempt. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  syncStartedAt: Date | null;

  /** The last sync that succeeded. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  lastSyncAt: Date | null;
}
