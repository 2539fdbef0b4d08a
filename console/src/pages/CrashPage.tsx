import type { ReactElement } from 'react';
import { useRouteError } from 'react-router';
import { AuthLayout } from '../components/auth/AuthLayout';
import { ErrorState } from '../components/shared/ErrorState';

export function CrashPage(): ReactElement {
  const error = useRouteError();
  return (
    <AuthLayout>
      <ErrorState error={error} onRetry={() => window.location.reload()} />
    </AuthLayout>
  );
}
