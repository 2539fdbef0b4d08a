import { Divider, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { getColor } from '../../theme/cssVariables';
import { DetailSection } from '../review/DetailSection';
import { ReviewTimeline } from '../review/ReviewTimeline';
import { ClaimFacts } from './ClaimFacts';
import { ClaimWarnings } from './ClaimWarnings';
import { EarlierClaims } from './EarlierClaims';
import { PolicySection } from './PolicySection';

export function ClaimDetails({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const events = claim.events.map((event, index) => ({
    ...event,
    title: event.state === 'submitted' && index > 0 ? t('claims.resubmitted') : t(`review.events.${event.state}`),
  }));

  return (
    <>
      <ClaimWarnings claim={claim} />
      <div>
        <ClaimFacts claim={claim} />
        <Text size="sm" mt={4} style={{ whiteSpace: 'pre-wrap' }}>
          {claim.description}
        </Text>
      </div>
      <ReviewTimeline events={events} />
      <Divider color={getColor('border')} />
      {claim.siblingClaims.length > 0 && (
        <DetailSection title={t('claims.siblingClaims')}>
          <EarlierClaims claims={claim.siblingClaims} />
        </DetailSection>
      )}
      <DetailSection title={t('claims.checklist')}>
        <Text size="sm" c="dimmed">
          {claim.checklist.map((kind) => t(`claims.documentKinds.${kind}`)).join(' · ')}
        </Text>
      </DetailSection>
      <PolicySection claim={claim} />
      <DetailSection title={t('claims.earlierClaims.title')}>
        <EarlierClaims claims={claim.earlierClaims} />
      </DetailSection>
    </>
  );
}
