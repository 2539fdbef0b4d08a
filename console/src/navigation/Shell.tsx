import { Flex } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { useSession } from '../api/session';
import { AuthLayout } from '../components/auth/AuthLayout';
import { SessionExpiredDialog } from '../components/auth/SessionExpiredDialog';
import { ErrorState } from '../components/shared/ErrorState';
import { Spinner } from '../components/shared/Spinner';
import { SignInPage } from '../pages/SignInPage';
import { AccountContext } from '../state/AccountContext';
import { hasUnsentMessage } from '../state/decisionDraftStore';
import { useSessionStore } from '../state/sessionStore';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

function confirmUnsentMessage(event: BeforeUnloadEvent): void {
  if (hasUnsentMessage()) {
    event.preventDefault();
  }
}

/** Without a session it shows the sign-in page at the requested URL, which then opens. */
export function Shell(): ReactElement {
  const { data: account, error, refetch } = useSession();
  const isExpired = useSessionStore((session) => session.isExpired);
  useWindowEvent('beforeunload', confirmUnsentMessage);

  if (account === undefined) {
    return error ? (
      <AuthLayout>
        <ErrorState error={error} onRetry={refetch} />
      </AuthLayout>
    ) : (
      <Flex h="100dvh">
        <Spinner />
      </Flex>
    );
  }
  if (account === null) {
    return <SignInPage />;
  }
  return (
    <AccountContext value={account}>
      <div className={classes.shell} inert={isExpired}>
        <Sidebar />
        <main className={classes.main}>
          <Outlet />
        </main>
      </div>
      {isExpired && <SessionExpiredDialog email={account.email} />}
    </AccountContext>
  );
}
