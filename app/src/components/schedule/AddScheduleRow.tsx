import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

/** Fills an empty list and leads to the form. */
export function AddScheduleRow({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="calendar" tone="primary" />}
      title={title}
      subtitle={t('schedule.emptyMessage')}
      trailingIcon="add"
      trailingIconColor="primary"
      onPress={onPress}
    />
  );
}
