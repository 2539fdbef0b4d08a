import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CultureFilter } from '../../api/culture';
import { Button } from '../shared/Button';
import { StatusView } from '../shared/StatusView';
import { NoCulture } from './NoCulture';

const ICONS = { search: 'search', bookmarks: 'bookmark', kind: 'albums' } as const;

interface EmptyCultureListProps {
  filter: CultureFilter;
  search: string;
  onShowAll: () => void;
}

export function EmptyCultureList({ filter, search, onShowAll }: EmptyCultureListProps): ReactNode {
  const { t } = useTranslation();
  if (filter === 'all' && search === '') {
    return <NoCulture />;
  }
  const filterCause = filter === 'bookmarks' ? 'bookmarks' : 'kind';
  const cause = search === '' ? filterCause : 'search';
  return (
    <StatusView
      icon={ICONS[cause]}
      tone="primary"
      title={t(`culture.empty.${cause}.title`)}
      message={t(`culture.empty.${cause}.message`)}
    >
      <Button label={t('culture.showAll')} variant="tonal" onPress={onShowAll} />
    </StatusView>
  );
}
