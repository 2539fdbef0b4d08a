import type { ReactNode } from 'react';
import type { ClaimSummary } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';
import { ClaimStateBadge } from './ClaimStateBadge';

interface ClaimLinksCardProps {
  claims: ClaimSummary[];
  onOpen: (claimId: string) => void;
}

/** The claims of one accident, each with its policy, number and state. */
export function ClaimLinksCard({ claims, onOpen }: ClaimLinksCardProps): ReactNode {
  const { formatProductName } = useFormatters();
  return (
    <Card>
      {claims.map((claim) => (
        <ListRow
          key={claim.id}
          title={formatProductName(claim)}
          subtitle={claim.claimNo ?? undefined}
          trailing={<ClaimStateBadge claim={claim} />}
          trailingIcon="chevron-forward"
          onPress={() => onOpen(claim.id)}
        />
      ))}
    </Card>
  );
}
