import type { IntegrityService } from './integrity';

/** Browsers have no root state, app signature or SIM. */
export const integrity: IntegrityService | null = null;
