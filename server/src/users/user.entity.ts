import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';

@Entity('users')
@Index('users_search', { synchronize: false })
@Index('users_short_search', { synchronize: false })
export class User {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('text')
  name: string;

  @Column('date')
  birthDate: string;

  @Column('text')
  encryptedPhone: string;

  /** Not unique: carriers reassign numbers. */
  @Index()
  @Column('text')
  phoneHash: string;

  @Column('text')
  encryptedCi: string;

  /** The CI (연계정보) identifies a person across institutions and phone numbers. */
  @Column('text', { unique: true })
  ciHash: string;

  /** `guest` after the member has closed the account. */
  @Column('enum', { enum: ['guest', 'member'], default: 'member' })
  memberType: 'guest' | 'member';

  @Column('text')
  simplePinHash: string;

  @Column('integer', { default: 0 })
  pinFailCount: number;

  @Column('boolean', { default: false })
  pinLocked: boolean;

  @Column({ ...INSTANT_COLUMN, nullable: true })
  pinResetAt: Date | null;

  /** Set while the member has frozen the account. */
  @Column({ ...INSTANT_COLUMN, nullable: true })
  frozenAt: Date | null;

  @Column(INSTANT_COLUMN)
  createdAt: Date;
}
