import { Column, Entity, ManyToOne, PrimaryColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import {
  type ApprovalState,
  approvalStateSchema,
  type CertificateProvider,
} from '../gateways/certificate-provider/certificate-provider.gateway.js';
import { User } from '../users/user.entity.js';

/** A sign-in that waits for approval in a certificate provider's app. */
@Entity('approval_requests')
export class ApprovalRequest {
  @PrimaryColumn('text')
  tokenHash: string;

  @Column('jsonb')
  provider: CertificateProvider;

  @Column('text')
  providerRequestId: string;

  /** The member whom the request names; null when the typed details match none. */
  @Column('uuid', { nullable: true })
  userId: string | null;

  @ManyToOne(() => User)
  user: User | null;

  @Column('enum', { enum: approvalStateSchema.options })
  state: ApprovalState;

  /** The signer's CI, stored with the approval because a provider may return it only once. */
  @Column('text', { nullable: true })
  encryptedCi: string | null;

  @Column(INSTANT_COLUMN)
  expiresAt: Date;
}
