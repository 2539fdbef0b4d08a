import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { KRW_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';

/** The member's goal. Its readiness is computed from the current assets when it is read. */
@Entity('retirement_plans')
export class RetirementPlan {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User)
  @JoinColumn()
  user: User;

  @Column('integer')
  targetAge: number;

  @Column(KRW_COLUMN)
  targetMonthlyKrw: string;

  @Column(KRW_COLUMN)
  publicPensionMonthlyKrw: string;
}
