import { Column, Entity, ForeignKey, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import type { HoldingPolicy } from '../gateways/my-data/my-data.types.js';
import { User } from '../users/user.entity.js';

export const ASSET_CATEGORIES = [
  'deposit',
  'investment',
  'insurance',
  'pension',
  'loan',
  'card',
  'real_estate',
  'vehicle',
  'cash_foreign',
  'other',
] as const;
export type AssetCategory = (typeof ASSET_CATEGORIES)[number];

/** Its value in won is not stored: it is computed from the last known rate when it is read. */
@Entity('assets')
@Unique(['connectionId', 'holdingHash'])
export class Asset {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  /** Null for a manual asset. */
  @ForeignKey('connections', { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  connectionId: string | null;

  /** The HMAC of the holding's key, which contains an account number. */
  @Column('text', { nullable: true })
  holdingHash: string | null;

  @Column('enum', { enum: ASSET_CATEGORIES })
  category: AssetCategory;

  @Column('text')
  name: string;

  @Column('text', { nullable: true })
  nameEn: string | null;

  /** For a loan or a card, the amount owed. */
  @Column('numeric')
  amount: string;

  @Column('text')
  currency: string;

  @Column('date', { nullable: true })
  dueDate: string | null;

  @Column('jsonb', { nullable: true })
  policy: HoldingPolicy | null;

  @Column(INSTANT_COLUMN)
  updatedAt: Date;
}
