import { Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { CultureItem, type Language, LANGUAGES } from './culture-item.entity.js';

/** The literature of one day. It is stored, so that a day keeps its piece and the rotation knows the earlier ones. */
@Entity('daily_assignments')
export class DailyAssignment {
  @PrimaryColumn('enum', { enum: LANGUAGES })
  language: Language;

  @PrimaryColumn('date')
  date: string;

  @Index()
  @Column('uuid')
  itemId: string;

  @ManyToOne(() => CultureItem, { nullable: false, onDelete: 'CASCADE' })
  item: CultureItem;
}
