import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DataSource, type EntityManager, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { runPreparedQuery } from '../database/prepared-query.js';
import { createMemberRowLoader, createRowLoader } from '../database/row-loader.js';
import type { ContractType, CoreContract } from '../gateways/core-system/core-contract.schema.js';
import { listAvailableKinds } from './available-kinds.js';
import { CONTRACT_LIST_QUERY, type ContractListRow } from './contract-list.query.js';
import { ContractSyncState } from './contract-sync-state.entity.js';
import { Contract } from './contract.entity.js';
import type { ContractDetailDto, ContractListDto } from './dto/contract.dto.js';

const UNSYNCED_COLUMNS = ['id', 'user_id', 'contract_no', 'is_retained'];

@Injectable()
export class ContractsService {
  private readonly loadContractList = createRowLoader(
    (userIds) => runPreparedQuery<ContractListRow>(this.dataSource, CONTRACT_LIST_QUERY, [userIds]),
    ({ userId }) => userId,
  );
  private readonly loadActiveContracts = createMemberRowLoader(this.contracts, { where: { status: 'active' } });
  private readonly loadSyncState = createMemberRowLoader(this.dataSource.getRepository(ContractSyncState));

  constructor(
    @InjectRepository(Contract) private readonly contracts: Repository<Contract>,
    private readonly dataSource: DataSource,
  ) {}

  async listContracts(userId: string): Promise<ContractListDto> {
    const list = await this.findContractList(userId);
    if (!list) {
      throw createNotSyncedError(userId);
    }
    return list;
  }

  /** Null before the member's first sync. */
  async findContractList(userId: string): Promise<ContractListDto | null> {
    const [list] = await this.loadContractList(userId);
    if (!list) {
      return null;
    }
    return {
      items: list.contracts.map((contract) => ({ ...contract, availableKinds: listAvailableKinds(contract) })),
      syncedAt: list.syncedAt.toISOString(),
    };
  }

  listActiveContracts(userId: string): Promise<Contract[]> {
    return this.loadActiveContracts(userId);
  }

  listContractsOfType(userId: string, type: ContractType): Promise<Contract[]> {
    return this.contracts.findBy({ userId, type });
  }

  async getContract(userId: string, id: string, manager: EntityManager = this.contracts.manager): Promise<Contract> {
    const contract = await manager.findOneBy(Contract, { id, userId });
    if (!contract) {
      throw new DomainError('NOT_FOUND', `Contract ${id} not found`);
    }
    return contract;
  }

  lockContract(manager: EntityManager, id: string): Promise<Contract> {
    return manager.findOneOrFail(Contract, { where: { id }, lock: { mode: 'for_no_key_update' } });
  }

  async getContractDetail(userId: string, id: string): Promise<ContractDetailDto> {
    const contract = await this.getContract(userId, id);
    return { ...contract, availableKinds: listAvailableKinds(contract) };
  }

  /** Stores the core system's contract unless a newer version is stored, and returns its id. */
  async saveCoreContract(manager: EntityManager, userId: string, coreContract: CoreContract): Promise<string> {
    const { version, ...fields } = coreContract;
    const updatedColumns = this.contracts.metadata.columns
      .map((column) => column.databaseName)
      .filter((name) => !UNSYNCED_COLUMNS.includes(name));
    await manager
      .createQueryBuilder()
      .insert()
      .into(Contract)
      .values({ ...fields, userId, coreVersion: String(version) })
      .orUpdate(updatedColumns, ['user_id', 'contract_no'], {
        overwriteCondition: { where: 'contracts.core_version < EXCLUDED.core_version' },
      })
      .execute();

    const { id } = await manager.findOneByOrFail(Contract, { userId, contractNo: coreContract.contractNo });
    return id;
  }

  async assertSynced(userId: string): Promise<void> {
    if (!(await this.hasSynced(userId))) {
      throw createNotSyncedError(userId);
    }
  }

  async hasSynced(userId: string): Promise<boolean> {
    return (await this.loadSyncState(userId)).length > 0;
  }

  async markRetained(manager: EntityManager, userId: string): Promise<void> {
    // A sync takes this lock first too, so the two cannot deadlock on the contracts.
    await manager.findOne(ContractSyncState, { where: { userId }, lock: { mode: 'pessimistic_write' } });
    await manager.update(Contract, { userId }, { isRetained: true });
  }

  async markSynced(manager: EntityManager, userId: string): Promise<void> {
    await manager.upsert(ContractSyncState, { userId, syncedAt: new Date() }, ['userId']);
  }
}

function createNotSyncedError(userId: string): DomainError {
  return new DomainError('CONTRACTS_NOT_SYNCED', `No contract sync has succeeded for userId ${userId}`);
}
