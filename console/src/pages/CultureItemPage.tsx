import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { useCultureItem } from '../api/culture';
import { ItemEditor } from '../components/culture/ItemEditor';
import { ErrorState } from '../components/shared/ErrorState';
import { SkeletonList } from '../components/shared/SkeletonList';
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
  return (
    <Box maw={800} p={24}>
      <SkeletonList rowCount={7} rowHeight={68} />
    </Box>
  );
}
