import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaxCredit } from '../../api/taxCredit';
import type { TaxCredit } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { subtractKrw } from '../../lib/money';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ProgressBar } from '../shared/ProgressBar';
import { Skeleton } from '../shared/Skeleton';
import { SplitRow } from '../shared/SplitRow';
import { SalaryBandField } from './SalaryBandField';

interface TaxCreditCardProps {
  /** Receives the amount that reaches the limit. Without it, the card has no button. */
  onContribute?: (amountKrw: string) => void;
}

export function TaxCreditCard({ onContribute }: TaxCreditCardProps): ReactNode {
  const { t } = useTranslation();
  const { data: taxCredit, isError, refetch } = useTaxCredit();
  if (!taxCredit && !isError) {
    return <Skeleton rowCounts={[3]} />;
  }
  if (!taxCredit) {
    return (
      <Card>
        <SplitRow style={styles.failure}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('taxCredit.failed')}
          </AppText>
          <Button label={t('common.retry')} variant="text" size="small" onPress={() => void refetch()} />
        </SplitRow>
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.section}>
        <CreditProgress taxCredit={taxCredit} />
        <AdditionalCredit taxCredit={taxCredit} onContribute={onContribute} />
      </View>
      <View style={styles.section}>
        <SalaryBandField salaryBand={taxCredit.salaryBand} />
        <AppText variant="caption" color="caption">
          {t(taxCredit.salaryBand ? 'taxCredit.rate' : 'taxCredit.defaultRate', { ratePct: taxCredit.ratePct })}{' '}
          {t('taxCredit.disclaimer')}
        </AppText>
      </View>
    </Card>
  );
}

function CreditProgress({ taxCredit }: { taxCredit: TaxCredit }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { year, creditKrw, contributedKrw, limitKrw, remainingKrw } = taxCredit;
  return (
    <View accessible>
      <SplitRow>
        <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
          {t('taxCredit.title', { year })}
        </AppText>
        <AppText variant="section" color="amount">
          {formatKrw(creditKrw)}
        </AppText>
      </SplitRow>
      <ProgressBar
        value={Number(subtractKrw(limitKrw, remainingKrw))}
        maxValue={Number(limitKrw)}
        caption={t('taxCredit.progress', { contributed: formatKrw(contributedKrw), limit: formatKrw(limitKrw) })}
      />
    </View>
  );
}

function AdditionalCredit({ taxCredit, onContribute }: TaxCreditCardProps & { taxCredit: TaxCredit }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const isOffline = useIsOffline();
  const { remainingKrw, additionalCreditKrw } = taxCredit;
  if (remainingKrw === '0') {
    return (
      <AppText variant="secondary" weight="semibold" color="success">
        {t('taxCredit.limitReached')}
      </AppText>
    );
  }
  const amount = formatKrw(remainingKrw);
  return (
    <>
      <AppText variant="secondary" weight="semibold" color="pension">
        {t('taxCredit.additional', { amount, credit: formatKrw(additionalCreditKrw) })}
      </AppText>
      {onContribute && (
        <Button
          label={t('taxCredit.contribute', { amount })}
          variant="tonal"
          size="small"
          isDisabled={isOffline}
          onPress={() => onContribute(remainingKrw)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingVertical: spacing.lg },
  failure: { paddingVertical: spacing.sm },
});
