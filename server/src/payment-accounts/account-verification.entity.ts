import { Column, Entity, JoinColumn, ManyToOne, OneToOne, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';
import { VerificationCode } from '../verification-codes/verification-code.entity.js';

/** An account that received a 1-won deposit and waits for its code. */
@Entity('account_verifications')
export class AccountVerification {
  @PrimaryColumn('uuid')
  codeId: string;

  @OneToOne(() => VerificationCode, { onDelete: 'CASCADE' })
  @JoinColumn()
  code: VerificationCode;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text')
  bankCode: string;

  @Column('text')
  encryptedAccountNumber: string;
}
