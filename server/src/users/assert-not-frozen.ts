import { DomainError } from '../common/errors/domain-error.js';
import type { User } from './user.entity.js';

export function assertNotFrozen({ id, frozenAt }: User): void {
  if (frozenAt) {
    throw new DomainError('ACCOUNT_FROZEN', `The account of userId ${id} is frozen`);
  }
}
