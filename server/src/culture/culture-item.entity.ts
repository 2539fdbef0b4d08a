import { Column, Entity, Index, JoinColumn, OneToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { StoredFile } from '../files/stored-file.entity.js';

export const CULTURE_KINDS = ['book', 'exhibition', 'performance', 'literature'] as const;
export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export function getOtherLanguage(language: Language): Language {
  return language === 'ko' ? 'en' : 'ko';
}

@Entity('culture_items')
@Index('culture_items_search', { synchronize: false })
@Index('culture_items_short_search', { synchronize: false })
@Index(['language', 'publishDate', 'sequenceNumber'])
@Unique(['language', 'dailyDate'])
export class CultureItem {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('integer', { generated: 'increment' })
  sequenceNumber: number;

  /** The hash of the content at creation. An edit keeps it, so a repeated import does not restore the original. */
  @Column('text', { unique: true })
  contentHash: string;

  /** The number of edits so far. */
  @Column('integer', { default: 0 })
  version: number;

  @Column('enum', { enum: CULTURE_KINDS })
  kind: (typeof CULTURE_KINDS)[number];

  @Column('enum', { enum: LANGUAGES })
  language: Language;

  @Column('text')
  title: string;

  @Column('text')
  body: string;

  @Column('text', { nullable: true })
  author: string | null;

  @Column('text', { nullable: true })
  venue: string | null;

  @Column('date', { nullable: true })
  startDate: string | null;

  @Column('date', { nullable: true })
  endDate: string | null;

  /** The credit: a text or an address. */
  @Column('text', { nullable: true })
  source: string | null;

  @Column('uuid', { nullable: true })
  imageId: string | null;

  @OneToOne(() => StoredFile, { onDelete: 'SET NULL' })
  @JoinColumn()
  image: StoredFile | null;

  /** Readers see the item from this date. Null while it is unpublished. */
  @Column('date', { nullable: true })
  publishDate: string | null;

  /** The date on which an editor has scheduled it as the daily literature. */
  @Column('date', { nullable: true })
  dailyDate: string | null;

  @Column(INSTANT_COLUMN)
  updatedAt: Date;
}
