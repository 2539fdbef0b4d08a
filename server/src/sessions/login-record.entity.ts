import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

export const SIGN_IN_METHODS = ['pin', 'biometric', 'third_party_cert', 'financial_cert', 'joint_cert'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

@Entity('login_records')
@Index(['userId', 'at'])
export class LoginRecord {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('enum', { enum: SIGN_IN_METHODS })
  method: SignInMethod;

  @Column('text')
  deviceId: string;

  @Column('text')
  deviceName: string;

  @Column('text')
  phoneHash: string;

  @Column('boolean')
  success: boolean;

  @Column(INSTANT_COLUMN)
  at: Date;
}
