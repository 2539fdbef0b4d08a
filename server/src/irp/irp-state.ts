import { DomainError } from '../common/errors/domain-error.js';

export const IRP_STATES = ['draft', 'submitted', 'approved', 'rejected'] as const;
export type IrpState = (typeof IRP_STATES)[number];

const TRANSITIONS: Record<IrpState, IrpState[]> = {
  draft: ['submitted'],
  submitted: ['approved', 'rejected'],
  approved: [],
  rejected: [],
};

export function applyTransition(application: { state: IrpState; version: number }, targetState: IrpState): void {
  if (!TRANSITIONS[application.state].includes(targetState)) {
    throw new DomainError(
      'STATE_CONFLICT',
      `An IRP application in state ${application.state} cannot become ${targetState}`,
    );
  }
  application.state = targetState;
  application.version += 1;
}
