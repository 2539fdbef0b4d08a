import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { Session } from './session.entity.js';

@Entity('refresh_tokens')
export class RefreshToken {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index()
  @Column('uuid')
  sessionId: string;

  @ManyToOne(() => Session, { nullable: false, onDelete: 'CASCADE' })
  session: Session;

  /** The token that was exchanged for this one; null for the first of a session. */
  @Column('uuid', { nullable: true })
  predecessorId: string | null;

  @Column('text', { unique: true })
  tokenHash: string;
}
