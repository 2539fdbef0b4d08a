import { SetMetadata } from '@nestjs/common';

export const IS_BLOCKED_WHEN_FROZEN_KEY = 'isBlockedWhenFrozen';

/** Makes the freeze guard refuse a route, or every route of a controller, while the member's account is frozen. */
export function BlockedWhenFrozen(): ClassDecorator & MethodDecorator {
  return SetMetadata(IS_BLOCKED_WHEN_FROZEN_KEY, true);
}
