import { Column, Entity, Index, ManyToOne, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

/** A record of a phone's choice. The phone schedules the notifications itself. */
@Entity('notification_prefs')
export class NotificationPref {
  @PrimaryColumn('text')
  deviceId: string;

  /** Null for a guest. */
  @Index()
  @Column('uuid', { nullable: true })
  userId: string | null;

  @ManyToOne(() => User)
  user: User | null;

  @Column('boolean')
  dailyLiterature: boolean;

  @Column('integer')
  sendHour: number;
}
