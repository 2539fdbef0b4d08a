import { SetMetadata } from '@nestjs/common';

export const SKIPS_SESSION_GUARD_KEY = 'skipsSessionGuard';

/** Leaves a route without any guard. An API route uses `Public` or `StaffOnly`, which add their own. */
export function SkipSessionGuard(): ClassDecorator & MethodDecorator {
  return SetMetadata(SKIPS_SESSION_GUARD_KEY, true);
}
