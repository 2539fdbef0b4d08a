import type { IconAppearance } from '../shared/IconTile';

export const CLAIM_APPEARANCE: IconAppearance = { icon: 'medkit', tone: 'error' };
