import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLinkOutline } from 'react-icons/io5';
import { Link, useLocation } from 'react-router';
import { useSetupDetails } from '../api/setup';
import { AuthLayout } from '../components/auth/AuthLayout';
import { SetupForm } from '../components/auth/SetupForm';
import { EmptyState } from '../components/shared/EmptyState';
import { ErrorState } from '../components/shared/ErrorState';
import { SkeletonList } from '../components/shared/SkeletonList';
import { hasErrorCode } from '../lib/apiError';

export function SetupPage(): ReactElement {
  const { t } = useTranslation();
  const setupToken = useLocation().hash.slice(1);
  const { data: details, error, refetch } = useSetupDetails(setupToken);

  function renderContent(): ReactElement {
    if (details) {
      return <SetupForm key={setupToken} setupToken={setupToken} details={details} />;
    }
    if (hasErrorCode(error, 'SETUP_TOKEN_INVALID', 'INVALID_REQUEST')) {
      return (
        <EmptyState
          icon={IoLinkOutline}
          tone="warning"
          title={t('setup.invalidLink')}
          message={t('errors.SETUP_TOKEN_INVALID')}
        >
          <Button component={Link} to="/" variant="light">
            {t('setup.goToSignIn')}
          </Button>
        </EmptyState>
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={6} rowHeight={60} />;
  }

  return <AuthLayout>{renderContent()}</AuthLayout>;
}
