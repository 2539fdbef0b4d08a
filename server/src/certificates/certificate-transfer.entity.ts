import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';
import { VerificationCode } from '../verification-codes/verification-code.entity.js';

/** Certificate files on their way from a browser to a phone. A member has one transfer at a time. */
@Entity('certificate_transfers')
export class CertificateTransfer {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User)
  @JoinColumn()
  user: User;

  @Column('uuid')
  codeId: string;

  @OneToOne(() => VerificationCode, { nullable: false, onDelete: 'CASCADE' })
  @JoinColumn()
  code: VerificationCode;

  @Column('text')
  encryptedBundle: string;
}
