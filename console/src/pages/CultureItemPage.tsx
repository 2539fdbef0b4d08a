import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { useCultureItem } from '../api/culture';
import { ItemEditor } from '../components/culture/ItemEditor';
import { ItemEditorSkeleton } from '../components/culture/ItemEditorSkeleton';
import { ErrorState } from '../components/shared/ErrorState';
import { hasErrorCode } from '../lib/apiError';
import { UnavailablePage } from './UnavailablePage';

export function CultureItemPage(): ReactElement {
  const { id = '' } = useParams();
  const { data: item, error, refetch } = useCultureItem(id);

  if (item) {
    return <ItemEditor key={item.id} initialItem={item} />;
  }
  if (hasErrorCode(error, 'NOT_FOUND', 'INVALID_REQUEST')) {
    return <UnavailablePage reason="notFound" />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return <ItemEditorSkeleton />;
}
