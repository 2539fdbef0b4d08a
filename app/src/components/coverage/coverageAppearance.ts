import type { KindCoverage } from '../../api/types';
import type { IconAppearance } from '../shared/IconTile';

export const COVERAGE_APPEARANCE: IconAppearance = { icon: 'umbrella', tone: 'primary' };

const KIND_APPEARANCES: Record<KindCoverage['kind'], IconAppearance> = {
  death: { icon: 'people', tone: 'primary' },
  medical_expense: { icon: 'medkit', tone: 'pension' },
  cancer: { icon: 'ribbon', tone: 'investment' },
  accident: { icon: 'bandage', tone: 'warning' },
};

export function getKindAppearance({ kind, policies }: KindCoverage): IconAppearance {
  const appearance = KIND_APPEARANCES[kind];
  return policies.length > 0 ? appearance : { ...appearance, tone: 'neutral' };
}
