import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, MoreThan, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { isUniqueViolation } from '../database/unique-violation.js';
import type { PersonalDetails, VerifiedIdentity } from '../gateways/identity/identity.gateway.js';
import { User } from './user.entity.js';

type IdentityColumns = Pick<User, 'name' | 'birthDate' | 'encryptedPhone' | 'phoneHash' | 'encryptedCi' | 'ciHash'>;
type PinState = Pick<User, 'simplePinHash' | 'pinFailCount' | 'pinLocked' | 'pinResetAt'>;

@Injectable()
export class UsersService {
  constructor(
    @InjectRepository(User) private readonly users: Repository<User>,
    private readonly cryptoService: CryptoService,
  ) {}

  getUser(id: string): Promise<User> {
    return this.users.findOneByOrFail({ id });
  }

  findUserByCi(ci: string): Promise<User | null> {
    return this.users.findOneBy({ ciHash: this.cryptoService.computeHmac(ci), memberType: 'member' });
  }

  findUserByDetails({ name, birthDate, phone }: PersonalDetails): Promise<User | null> {
    return this.users.findOneBy({
      name,
      birthDate,
      phoneHash: this.cryptoService.computeHmac(phone),
      memberType: 'member',
    });
  }

  /** One page of the open accounts, in the order of their ids. */
  async listMemberIds(afterId: string | undefined, limit: number): Promise<string[]> {
    const users = await this.users.find({
      select: { id: true },
      where: { memberType: 'member', ...(afterId && { id: MoreThan(afterId) }) },
      order: { id: 'ASC' },
      take: limit,
    });
    return users.map(({ id }) => id);
  }

  async getCi(userId: string): Promise<string> {
    const user = await this.getUser(userId);
    return this.cryptoService.decryptText(user.encryptedCi);
  }

  async getPersonalDetails(userId: string): Promise<PersonalDetails> {
    const { name, birthDate, encryptedPhone } = await this.getUser(userId);
    return { name, birthDate, phone: this.cryptoService.decryptText(encryptedPhone) };
  }

  /** Returns the member's id. A person who closed their account gets its row back, with the retained records. */
  async createUser(manager: EntityManager, identity: VerifiedIdentity, simplePinHash: string): Promise<string> {
    const fields = { ...this.encodeIdentity(identity), simplePinHash, createdAt: new Date() };
    const formerMember = await manager.findOne(User, {
      where: { ciHash: fields.ciHash, memberType: 'guest' },
      lock: { mode: 'for_no_key_update' },
    });
    const user = manager.create(User, {
      ...fields,
      id: formerMember?.id,
      memberType: 'member',
      pinFailCount: 0,
      pinLocked: false,
    });
    try {
      await manager.save(user);
      return user.id;
    } catch (error) {
      throw isUniqueViolation(error) ? new DomainError('ALREADY_MEMBER', 'A user with this CI exists') : error;
    }
  }

  /** Stores the name and phone number of a new identity verification. */
  async updateIdentity(manager: EntityManager, id: string, identity: VerifiedIdentity): Promise<void> {
    await manager.update(User, { id }, this.encodeIdentity(identity));
  }

  /** Locks the row until `manager` commits. Inserts that only reference the user are not blocked. */
  lockUser(manager: EntityManager, id: string): Promise<User> {
    return manager.findOneOrFail(User, { where: { id }, lock: { mode: 'for_no_key_update' } });
  }

  /** Like `lockUser`, but refuses a request that was in flight when its account closed. */
  async lockMember(manager: EntityManager, id: string): Promise<User> {
    const user = await this.lockUser(manager, id);
    if (user.memberType !== 'member') {
      throw new DomainError('ACCOUNT_CLOSED', `The account of userId ${id} is closed`);
    }
    return user;
  }

  async updatePinState(manager: EntityManager, id: string, pinState: Partial<PinState>): Promise<void> {
    await manager.update(User, { id }, pinState);
  }

  async updateFrozenAt(manager: EntityManager, id: string, frozenAt: Date | null): Promise<void> {
    await manager.update(User, { id }, { frozenAt });
  }

  async endMembership(manager: EntityManager, id: string): Promise<void> {
    await manager.update(User, { id }, { memberType: 'guest', simplePinHash: '' });
  }

  private encodeIdentity({ name, birthDate, phone, ci }: VerifiedIdentity): IdentityColumns {
    return {
      name,
      birthDate,
      encryptedPhone: this.cryptoService.encryptText(phone),
      phoneHash: this.cryptoService.computeHmac(phone),
      encryptedCi: this.cryptoService.encryptText(ci),
      ciHash: this.cryptoService.computeHmac(ci),
    };
  }
}
