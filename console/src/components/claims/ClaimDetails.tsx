import { Alert, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { isOpenState } from '../../lib/queueItems';
import { DetailSection } from '../review/DetailSection';
import { ReviewTimeline } from '../review/ReviewTimeline';
import { FactList } from '../shared/FactList';
import { Quote } from '../shared/Quote';
import { ClaimWarnings } from './ClaimWarnings';
import { EarlierClaims } from './EarlierClaims';
import { PolicySection } from './PolicySection';

export function ClaimDetails({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { member, accidentDate, treatmentType } = claim;
  const latestRequest = claim.events.findLast(({ state }) => state === 'more_info')?.message;
  const events = claim.events.map((event, index) => ({
    ...event,
    title: event.state === 'submitted' && index > 0 ? t('claims.resubmitted') : t(`review.events.${event.state}`),
  }));

  return (
    <>
      <ClaimWarnings claim={claim} />
      {latestRequest && isOpenState(claim.state) && (
        <Alert role="note" title={t('claims.answeredRequest')}>
          <Text size="sm" lineClamp={3}>
            {latestRequest}
          </Text>
        </Alert>
      )}
      <div>
        <FactList
          facts={[
            { label: t('review.member'), value: `${member.name} · ${formatDate(member.birthDate)}` },
            { label: t('claims.accidentDate'), value: accidentDate && formatDate(accidentDate) },
            { label: t('claims.treatment'), value: treatmentType && t(`claims.treatmentTypes.${treatmentType}`) },
          ]}
        />
        <Quote text={claim.description} />
        <Text size="xs" c="dimmed" mt={8}>
          {t('claims.checklist', {
            documents: claim.checklist.map((kind) => t(`claims.documentKinds.${kind}`)).join(', '),
          })}
        </Text>
      </div>
      <PolicySection claim={claim} />
      <DetailSection title={t('claims.earlierClaims.title')}>
        <EarlierClaims claims={claim.earlierClaims} />
      </DetailSection>
      <ReviewTimeline events={events} />
    </>
  );
}
