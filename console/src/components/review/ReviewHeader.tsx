import { Title } from '@mantine/core';
import type { ReactElement } from 'react';
import type { ClaimState } from '../../api/types';
import { StateBadge } from './StateBadge';

export function ReviewHeader({ referenceNo, state }: { referenceNo: string | null; state: ClaimState }): ReactElement {
  return (
    <>
      <Title order={2}>{referenceNo}</Title>
      <StateBadge state={state} />
    </>
  );
}
