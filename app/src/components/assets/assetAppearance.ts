import type { AssetCategory } from '../../api/types';
import { GROUP_APPEARANCES } from '../contracts/contractAppearance';
import type { IconAppearance } from '../shared/IconTile';

export const CATEGORY_APPEARANCES: Record<AssetCategory, IconAppearance> = {
  ...GROUP_APPEARANCES,
  deposit: { icon: 'wallet', tone: 'success' },
  card: { icon: 'card', tone: 'warning' },
  real_estate: { icon: 'home', tone: 'primary' },
  vehicle: { icon: 'car', tone: 'investment' },
  cash_foreign: { icon: 'globe-outline', tone: 'pension' },
  other: { icon: 'cube', tone: 'primary' },
};
