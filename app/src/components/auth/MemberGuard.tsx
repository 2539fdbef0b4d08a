import type { ReactNode } from 'react';
import { useIsMember } from '../../state/authStore';
import { Screen } from '../shared/Screen';
import { SignInPrompt } from './SignInPrompt';

/** Shows a guest the sign-in prompt. The route stays, so its screen appears after sign-in. */
export function MemberGuard({ children }: { children: ReactNode }): ReactNode {
  if (useIsMember()) {
    return children;
  }
  return (
    <Screen>
      <SignInPrompt />
    </Screen>
  );
}
