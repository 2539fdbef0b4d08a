import { hasErrorCode } from '../lib/apiError';

/** Also reloads after a failure, because a write that timed out may have taken effect. */
export async function reloadAfterWrite(write: Promise<unknown>, reload: () => Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    void reload();
    throw error;
  }
  await reload();
}

/** A deletion has succeeded too if an earlier attempt or another device has deleted the row. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'NOT_FOUND')) {
    throw error;
  }
}
