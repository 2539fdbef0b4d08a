import type { Contract } from '../../api/types';
import { type ContractGroup, getContractGroup } from '../../lib/contracts';
import type { IconAppearance } from '../shared/IconTile';

export const GROUP_APPEARANCES: Record<ContractGroup, IconAppearance> = {
  insurance: { icon: 'shield-checkmark', tone: 'primary' },
  pension: { icon: 'leaf', tone: 'pension' },
  loan: { icon: 'cash', tone: 'warning' },
  investment: { icon: 'trending-up', tone: 'investment' },
};

export function getContractAppearance({ type, status }: Contract): IconAppearance {
  const appearance = GROUP_APPEARANCES[getContractGroup(type)];
  return status === 'active' ? appearance : { ...appearance, tone: 'neutral' };
}
