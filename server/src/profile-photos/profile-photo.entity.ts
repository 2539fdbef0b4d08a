import { Column, Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { StoredFile } from '../files/stored-file.entity.js';
import { User } from '../users/user.entity.js';

@Entity('profile_photos')
export class ProfilePhoto {
  @PrimaryColumn('uuid')
  userId: string;

  @OneToOne(() => User)
  @JoinColumn()
  user: User;

  @Column('uuid')
  fileId: string;

  @OneToOne(() => StoredFile, { nullable: false, onDelete: 'CASCADE' })
  @JoinColumn()
  file: StoredFile;
}
