import { Column, Entity, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

/** A copy of the core system's payment account. The full account number stays in the core system. */
@Entity('payment_accounts')
@Unique(['userId', 'coreAccountId'])
export class PaymentAccount {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('text')
  coreAccountId: string;

  @Column('text')
  bankCode: string;

  @Column('text')
  bankName: string;

  @Column('text')
  bankNameEn: string;

  @Column('text')
  lastFourDigits: string;

  @Column('boolean')
  isDefault: boolean;

  /** False once the core system stops listing the account. Past transactions still refer to the row. */
  @Column('boolean')
  isActive: boolean;

  @Column(INSTANT_COLUMN)
  syncedAt: Date;
}
