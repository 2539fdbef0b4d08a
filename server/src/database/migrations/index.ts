import { InitialSchema1799428974792 } from './1799428974792-initial-schema.js';

/** Listed explicitly, because TypeORM cannot load a glob of TypeScript files under Vitest. */
export const MIGRATIONS = [InitialSchema1799428974792];
