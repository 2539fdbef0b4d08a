import { Button, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBookOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useCultureItems } from '../api/culture';
import { ItemTable } from '../components/culture/ItemTable';
import { EmptyState } from '../components/shared/EmptyState';
import { ErrorAlert } from '../components/shared/ErrorAlert';
import { ErrorState } from '../components/shared/ErrorState';
import { FilterSelect } from '../components/shared/FilterSelect';
import { LoadMoreButton } from '../components/shared/LoadMoreButton';
import { NoMatches } from '../components/shared/NoMatches';
import { SearchField } from '../components/shared/SearchField';
import { SkeletonList } from '../components/shared/SkeletonList';
import { useUrlFilters } from '../hooks/useUrlFilters';
import { CULTURE_KINDS, CULTURE_LANGUAGES, PUBLICATION_STATES } from '../lib/cultureForm';

export function CultureListPage(): ReactElement {
  const { t } = useTranslation();
  const { search, getOption, updateFilters } = useUrlFilters();
  const filters = {
    search,
    kind: getOption('kind', CULTURE_KINDS),
    language: getOption('language', CULTURE_LANGUAGES),
    state: getOption('state', PUBLICATION_STATES),
  };
  const query = useCultureItems(filters);

  function renderItems(): ReactElement {
    if (!query.data) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonList rowCount={8} rowHeight={54} />
      );
    }
    if (query.data.length > 0) {
      return (
        <>
          <ItemTable items={query.data} />
          <ErrorAlert error={query.error} />
          <LoadMoreButton query={query} />
        </>
      );
    }
    if (Object.values(filters).some(Boolean)) {
      return (
        <NoMatches onClearFilters={() => updateFilters({ search: null, kind: null, language: null, state: null })} />
      );
    }
    return (
      <EmptyState icon={IoBookOutline} title={t('culture.list.empty.title')} message={t('culture.list.empty.message')}>
        <Button variant="light" component={Link} to="/culture/new">
          {t('culture.list.empty.action')}
        </Button>
      </EmptyState>
    );
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing={8}>
        <SearchField
          label={t('culture.list.search')}
          search={search}
          onSearch={(text) => updateFilters({ search: text })}
        />
        <SimpleGrid cols={{ base: 1, sm: 3 }} spacing={8}>
          <FilterSelect
            name="kind"
            label={t('culture.fields.kind')}
            anyLabel={t('culture.list.anyKind')}
            options={CULTURE_KINDS}
            getOptionLabel={(kind) => t(`culture.kinds.${kind}`)}
          />
          <FilterSelect
            name="language"
            label={t('culture.fields.language')}
            anyLabel={t('culture.list.anyLanguage')}
            options={CULTURE_LANGUAGES}
            getOptionLabel={(language) => t(`culture.languages.${language}`)}
          />
          <FilterSelect
            name="state"
            label={t('common.status')}
            anyLabel={t('culture.list.anyState')}
            options={PUBLICATION_STATES}
            getOptionLabel={(state) => t(`culture.states.${state}`)}
          />
        </SimpleGrid>
      </SimpleGrid>
      {renderItems()}
    </>
  );
}
