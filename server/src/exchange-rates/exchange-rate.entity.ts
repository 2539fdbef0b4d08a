import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The last known rate of a currency. */
@Entity('exchange_rates')
export class ExchangeRate {
  @PrimaryColumn('text')
  currency: string;

  /** The number of currency units that `rateKrw` buys. */
  @Column('integer')
  unitCount: number;

  @Column('numeric')
  rateKrw: string;

  @Column('date')
  rateDate: string;
}
