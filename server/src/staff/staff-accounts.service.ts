import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ArrayContains, type EntityManager, IsNull, Not, Repository } from 'typeorm';
import type { AuditEntry } from '../audit-log/audit-entry.entity.js';
import { type Actor, AuditLogService } from '../audit-log/audit-log.service.js';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { generateTotpSecret } from '../common/crypto/totp.js';
import { getInstantAfter, SECONDS_PER_DAY } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { isUniqueViolation } from '../database/unique-violation.js';
import type { CreateStaffAccountDto, SetupInvitationDto, UpdateStaffAccountDto } from './dto/staff.dto.js';
import { StaffAccount } from './staff-account.entity.js';
import { StaffSession } from './staff-session.entity.js';

const SETUP_TOKEN_TTL_SECONDS = 3 * SECONDS_PER_DAY;

@Injectable()
export class StaffAccountsService {
  constructor(
    @InjectRepository(StaffAccount) private readonly accounts: Repository<StaffAccount>,
    private readonly cryptoService: CryptoService,
    private readonly auditLogService: AuditLogService,
  ) {}

  listAccounts(): Promise<StaffAccount[]> {
    return this.accounts.find({ order: { isActive: 'DESC', name: 'ASC' } });
  }

  /** Without `admin`, as from the command line, the new account is logged as its own creator. */
  async createAccount(fields: CreateStaffAccountDto, admin?: Actor): Promise<SetupInvitationDto> {
    const invitation = createInvitation();
    try {
      await this.accounts.manager.transaction(async (manager) => {
        const account = await manager.save(
          manager.create(StaffAccount, { ...fields, ...this.createPendingCredentials(invitation) }),
        );
        await this.auditLogService.recordAction(manager, admin ?? account, {
          action: 'staff_created',
          targetId: account.id,
          ...describeAccess(account),
        });
      });
    } catch (error) {
      throw isUniqueViolation(error)
        ? new DomainError('STAFF_EMAIL_IN_USE', 'A staff account with this email exists')
        : error;
    }
    return invitation;
  }

  updateAccount(admin: Actor, id: string, changes: UpdateStaffAccountDto): Promise<StaffAccount> {
    return this.changeAccount(admin, id, 'staff_updated', changes);
  }

  /** Removes the password and the authenticator, and returns a new invitation. */
  async resetAccount(admin: Actor, id: string): Promise<SetupInvitationDto> {
    const invitation = createInvitation();
    await this.changeAccount(admin, id, 'staff_reset', this.createPendingCredentials(invitation));
    return invitation;
  }

  private changeAccount(
    admin: Actor,
    id: string,
    action: 'staff_updated' | 'staff_reset',
    changes: Partial<StaffAccount>,
  ): Promise<StaffAccount> {
    return this.accounts.manager.transaction(async (manager) => {
      // Locks every account, so that two admins cannot remove each other at the same time.
      const accounts = await manager.find(StaffAccount, { order: { id: 'ASC' }, lock: { mode: 'for_no_key_update' } });
      const account = accounts.find((candidate) => candidate.id === id);
      if (!account) {
        throw new DomainError('NOT_FOUND', `Staff account ${id} not found`);
      }

      await manager.save(manager.merge(StaffAccount, account, changes));
      await assertAdminRemains(manager);
      if (!account.isActive || account.passwordHash === null) {
        await manager.delete(StaffSession, { accountId: id });
      }
      await this.auditLogService.recordAction(manager, admin, {
        action,
        targetId: id,
        ...describeAccess(account),
      });
      return account;
    });
  }

  private createPendingCredentials({ setupToken, expiresAt }: SetupInvitationDto): Partial<StaffAccount> {
    return {
      passwordHash: null,
      encryptedTotpSecret: this.cryptoService.encryptText(generateTotpSecret()),
      lastTotpCounter: 0,
      setupTokenHash: hashToken(setupToken),
      setupExpiresAt: new Date(expiresAt),
    };
  }
}

function describeAccess({ email, roles, isActive }: StaffAccount): Pick<AuditEntry, 'targetLabel' | 'roles'> {
  return { targetLabel: email, roles: isActive ? roles : [] };
}

function createInvitation(): SetupInvitationDto {
  return { setupToken: generateToken(), expiresAt: getInstantAfter(SETUP_TOKEN_TTL_SECONDS).toISOString() };
}

async function assertAdminRemains(manager: EntityManager): Promise<void> {
  if (
    !(await manager.existsBy(StaffAccount, {
      roles: ArrayContains(['admin']),
      isActive: true,
      passwordHash: Not(IsNull()),
    }))
  ) {
    throw new DomainError('LAST_ADMIN', 'The change would leave no admin who can sign in');
  }
}
