import { Button, Group, SegmentedControl, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useDailyPlan } from '../api/culture';
import { DailyPlanGrid } from '../components/culture/DailyPlanGrid';
import { EmptyState } from '../components/shared/EmptyState';
import { ErrorAlert } from '../components/shared/ErrorAlert';
import { ErrorState } from '../components/shared/ErrorState';
import { SkeletonList } from '../components/shared/SkeletonList';
import { useLanguage } from '../hooks/useLanguage';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { CULTURE_LANGUAGES } from '../lib/cultureForm';

export function CultureDailyPage(): ReactElement {
  const { t } = useTranslation();
  const { getOption, updateFilters } = useUrlFilters();
  const consoleLanguage = useLanguage();
  const language = getOption('language', CULTURE_LANGUAGES) ?? consoleLanguage;
  const { data: days, error, refetch } = useDailyPlan(language);

  function renderDays(): ReactElement {
    if (!days) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={5} rowHeight={92} />;
    }
    if (days.length === 0) {
      return (
        <EmptyState
          icon={IoCalendarOutline}
          title={t('culture.daily.empty.title')}
          message={t('culture.daily.empty.message')}
        >
          <Button variant="light" component={Link} to="/culture/new">
            {t('culture.daily.empty.action')}
          </Button>
        </EmptyState>
      );
    }
    return (
      <>
        <ErrorAlert error={error} />
        <DailyPlanGrid days={days} />
      </>
    );
  }

  return (
    <>
      <Group>
        <SegmentedControl
          w={200}
          flex="none"
          aria-label={t('culture.fields.language')}
          data={CULTURE_LANGUAGES.map((value) => ({ value, label: t(`culture.languages.${value}`) }))}
          value={language}
          onChange={(value) => updateFilters({ language: value })}
        />
        <Text size="sm" c="dimmed" flex="1 1 16rem">
          {t('culture.daily.description')}
        </Text>
      </Group>
      {renderDays()}
    </>
  );
}
