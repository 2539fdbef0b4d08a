import { SECONDS_PER_DAY } from '../../common/dates.js';

/** MyData allows one scheduled transfer a week. */
export const SYNC_INTERVAL_SECONDS = 7 * SECONDS_PER_DAY;
