import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { User } from '../users/user.entity.js';
import { CultureItem } from './culture-item.entity.js';

@Entity('bookmarks')
@Unique(['userId', 'cultureItemId'])
export class Bookmark {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Index()
  @Column('uuid')
  cultureItemId: string;

  @ManyToOne(() => CultureItem, { nullable: false, onDelete: 'CASCADE' })
  cultureItem: CultureItem;

  @Column(INSTANT_COLUMN)
  at: Date;
}
