import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCompassOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState } from '../components/shared/EmptyState';

const ICONS = { notFound: IoCompassOutline, forbidden: IoLockClosedOutline };

export function UnavailablePage({ reason }: { reason: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`navigation.${reason}.title`)}
      message={t(`navigation.${reason}.message`)}
    >
      <Button component={Link} to="/" variant="light">
        {t('navigation.goHome')}
      </Button>
    </EmptyState>
  );
}
