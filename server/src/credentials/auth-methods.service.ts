import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, type FindOptionsWhere, Repository } from 'typeorm';
import { AuthMethod } from './auth-method.entity.js';

type MethodKey = Pick<AuthMethod, 'userId' | 'kind' | 'credentialId'>;
type MethodDetails = Partial<
  Pick<AuthMethod, 'providerName' | 'providerNameEn' | 'deviceId' | 'publicKey' | 'expiresAt'>
>;
type MethodFilter = Pick<AuthMethod, 'userId' | 'kind'> & Pick<FindOptionsWhere<AuthMethod>, 'id' | 'credentialId'>;

@Injectable()
export class AuthMethodsService {
  constructor(@InjectRepository(AuthMethod) private readonly methods: Repository<AuthMethod>) {}

  listActiveMethods(userId: string): Promise<AuthMethod[]> {
    return this.methods.find({ where: { userId, active: true }, order: { registeredAt: 'DESC' } });
  }

  /** Only for the kinds whose `credentialId` is unique across members. */
  findActiveMethod(kind: 'biometric' | 'joint_cert', credentialId: string): Promise<AuthMethod | null> {
    return this.methods.findOneBy({ kind, credentialId, active: true });
  }

  async activateMethod(
    method: MethodKey & MethodDetails,
    manager: EntityManager = this.methods.manager,
  ): Promise<void> {
    await manager.upsert(AuthMethod, { ...method, active: true, registeredAt: new Date() }, [
      'userId',
      'kind',
      'credentialId',
    ]);
  }

  /** Also finds a method that is inactive. */
  hasMethod(filter: MethodFilter, manager: EntityManager): Promise<boolean> {
    return manager.existsBy(AuthMethod, filter);
  }

  /** Returns the number of methods that were active. */
  async deactivateMethods(filter: MethodFilter, manager: EntityManager = this.methods.manager): Promise<number> {
    const { affected } = await manager.update(AuthMethod, { ...filter, active: true }, { active: false });
    return affected ?? 0;
  }

  async deleteMethods(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(AuthMethod, { userId });
  }
}
