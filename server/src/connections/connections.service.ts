import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, IsNull, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { createMemberRowLoader } from '../database/row-loader.js';
import type { TransferType } from '../gateways/my-data/my-data.types.js';
import { canSync } from './connection-state.js';
import { Connection } from './connection.entity.js';
import { createSync, enqueueRevocation, enqueueSync } from './connection.jobs.js';
import { type ConnectionListDto, mapToConnectionDto } from './dto/connection.dto.js';

@Injectable()
export class ConnectionsService {
  private readonly loadConnections = createMemberRowLoader(this.connections, {
    order: { industry: 'ASC', institutionCode: 'ASC' },
  });

  constructor(@InjectRepository(Connection) private readonly connections: Repository<Connection>) {}

  async listConnections(userId: string): Promise<ConnectionListDto> {
    const connections = await this.loadConnections(userId);
    return { items: connections.map(mapToConnectionDto) };
  }

  async refreshConnections(userId: string): Promise<void> {
    for (const connection of (await this.connections.findBy({ userId })).filter(canSync)) {
      await this.requestSync(connection, 'user-refresh');
    }
  }

  async refreshConnection(userId: string, id: string): Promise<void> {
    const connection = await this.getConnection(userId, id);
    if (!canSync(connection)) {
      throw new DomainError('CONSENT_EXPIRED', `The consent of connection ${id} has ended`);
    }
    await this.requestSync(connection, 'user-refresh');
  }

  /** Does nothing while a sync is pending. */
  async requestSync({ id, userId }: Connection, syncType: TransferType): Promise<void> {
    const sync = createSync(syncType);
    await this.connections.manager.transaction(async (manager) => {
      const { affected } = await manager.update(Connection, { id, syncId: IsNull() }, sync);
      if (affected) {
        await enqueueSync(manager, { id, userId, ...sync });
      }
    });
  }

  async unlinkConnection(userId: string, id: string): Promise<void> {
    await this.getConnection(userId, id);
    await this.connections.manager.transaction((manager) => this.deleteConnections(manager, { userId, id }));
  }

  /** The deletion cascades to the assets, and a job revokes each token. */
  async deleteConnections(manager: EntityManager, filter: { userId: string; id?: string }): Promise<void> {
    const connections = await manager
      .createQueryBuilder(Connection, 'connection')
      .addSelect('connection.encryptedTokens')
      .where(filter)
      .orderBy('connection.id')
      .setLock('pessimistic_write')
      .getMany();
    for (const connection of connections) {
      // After its consent has ended, an institution is not called.
      if (connection.encryptedTokens && canSync(connection)) {
        await enqueueRevocation(manager, connection, connection.encryptedTokens);
      }
    }
    await manager.remove(connections);
  }

  private async getConnection(userId: string, id: string): Promise<Connection> {
    const connection = await this.connections.findOneBy({ id, userId });
    if (!connection) {
      throw new DomainError('NOT_FOUND', `Connection ${id} not found`);
    }
    return connection;
  }
}
