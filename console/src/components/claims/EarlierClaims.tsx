import { Anchor, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import type { Claim } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { StateBadge } from '../review/StateBadge';

type EarlierClaim = Claim['earlierClaims'][number];

export function EarlierClaims({ claims }: { claims: EarlierClaim[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatKrw, selectTranslation } = useFormatters();
  const { search } = useLocation();

  function describeClaim({ productName, productNameEn, accidentDate, treatmentType }: EarlierClaim): string {
    const parts = [
      accidentDate && formatDate(accidentDate),
      treatmentType && t(`claims.treatmentTypes.${treatmentType}`),
      selectTranslation(productName, productNameEn),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  if (claims.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {t('claims.earlierClaims.empty')}
      </Text>
    );
  }
  return (
    <Stack gap={10}>
      {claims.map((claim) => (
        <div key={claim.id}>
          <Group gap={8}>
            <Anchor component={Link} to={{ pathname: `/claims/${claim.id}`, search }} size="sm" fw={600} mr="auto">
              {claim.claimNo}
            </Anchor>
            {claim.approvedAmountKrw && (
              <Text size="sm" fw={600}>
                {formatKrw(claim.approvedAmountKrw)}
              </Text>
            )}
            <StateBadge state={claim.state} />
          </Group>
          <Text size="xs" c="dimmed">
            {describeClaim(claim)}
          </Text>
        </div>
      ))}
    </Stack>
  );
}
