import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import type { StaffRole } from '../common/staff-roles.js';
import { INSTANT_COLUMN, KRW_COLUMN } from '../database/columns.js';

export const AUDIT_ACTIONS = [
  'claim_in_review',
  'claim_more_info',
  'claim_approved',
  'claim_rejected',
  'claim_document_viewed',
  'irp_approved',
  'irp_rejected',
  'irp_photo_viewed',
  'staff_created',
  'staff_updated',
  'staff_reset',
  'culture_published',
  'culture_unpublished',
  'transaction_retried',
  'payout_retried',
  'refused_payout_retried',
  'message_retried',
  'deletion_retried',
  'exchange_rates_retried',
] as const;
type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Append-only: a database trigger refuses UPDATE, DELETE and TRUNCATE. Names are copied as they were at the time. */
@Entity('audit_entries')
@Index(['at', 'id'])
export class AuditEntry {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  staffId: string;

  @Column('text')
  staffName: string;

  @Column('enum', { enum: AUDIT_ACTIONS })
  action: AuditAction;

  /** The claim, document, application, staff account, culture item or stuck work; null for the exchange rates. */
  @Column('uuid', { nullable: true })
  targetId: string | null;

  /** A claim number, an application number, an email address, a title, an id or a date. */
  @Column('text')
  targetLabel: string;

  /** The roles of a staff account after the change; empty if it is inactive. */
  @Column('text', { array: true, nullable: true })
  roles: StaffRole[] | null;

  @Column({ ...KRW_COLUMN, nullable: true })
  amountKrw: string | null;

  @Column(INSTANT_COLUMN)
  at: Date;
}
