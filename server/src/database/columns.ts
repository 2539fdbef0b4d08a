import type { ColumnOptions } from 'typeorm';

export const KRW_COLUMN: ColumnOptions = { type: 'numeric', precision: 18, scale: 0 };

/** Millisecond precision, so that a value survives a round trip through `Date`. */
export const INSTANT_COLUMN: ColumnOptions = { type: 'timestamptz', precision: 3 };
