import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { INSTANT_COLUMN } from '../database/columns.js';
import { Device } from '../sessions/device.entity.js';
import { SIGN_IN_METHODS, type SignInMethod } from '../sessions/login-record.entity.js';
import { User } from '../users/user.entity.js';

@Entity('auth_methods')
@Unique(['userId', 'kind', 'credentialId'])
@Index(['credentialId'], { unique: true, where: `kind = 'joint_cert' AND active` })
export class AuthMethod {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  userId: string;

  @ManyToOne(() => User, { nullable: false })
  user: User;

  @Column('enum', { enum: SIGN_IN_METHODS })
  kind: SignInMethod;

  /** Tells methods of one kind apart: a device's id, a provider's code or a certificate's fingerprint. */
  @Column('text')
  credentialId: string;

  /** The provider or issuer of a certificate. */
  @Column('text', { nullable: true })
  providerName: string | null;

  @Column('text', { nullable: true })
  providerNameEn: string | null;

  /** The device that holds a biometric key. */
  @Index()
  @Column('uuid', { nullable: true })
  deviceId: string | null;

  @ManyToOne(() => Device, { onDelete: 'CASCADE' })
  device: Device | null;

  /** A biometric key's Ed25519 public key, in hexadecimal. */
  @Column('text', { nullable: true })
  publicKey: string | null;

  @Column('boolean')
  active: boolean;

  @Column(INSTANT_COLUMN)
  registeredAt: Date;

  @Column({ ...INSTANT_COLUMN, nullable: true })
  expiresAt: Date | null;
}
