import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { SALARY_BANDS, type SalaryBand } from '../contracts/tax-credit.js';
import { User } from '../users/user.entity.js';

/** Exists once the member has chosen a salary band. */
@Entity('tax_profiles')
export class TaxProfile {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User)
  @JoinColumn()
  user: User;

  @Column('enum', { enum: SALARY_BANDS })
  salaryBand: SalaryBand;
}
