import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentOutline } from 'react-icons/io5';
import { EmptyState } from '../shared/EmptyState';

export function UnreadableFile(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={IoDocumentOutline}
      tone="error"
      title={t('documents.unreadable.title')}
      message={t('documents.unreadable.message')}
    />
  );
}
