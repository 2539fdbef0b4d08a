import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { type Installment, listInstallments } from '../../lib/contracts';
import { countDaysUntil } from '../../lib/dates';
import type { Tone } from '../../theme/colors';
import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { DateTile } from '../shared/DateTile';
import { ListRow } from '../shared/ListRow';
import { SectionTitle } from '../shared/SectionTitle';

const VISIBLE_INSTALLMENT_COUNT = 3;
const DUE_SOON_DAY_COUNT = 7;

export function UpcomingPayments({ contracts }: { contracts: Contract[] }): ReactNode {
  const { t } = useTranslation();
  const installments = listInstallments(contracts).slice(0, VISIBLE_INSTALLMENT_COUNT);
  return (
    <>
      <SectionTitle title={t('home.comingUp')} />
      {installments.length === 0 ? (
        <Banner icon="checkmark-circle" tone="success" message={t('home.nothingDue')} />
      ) : (
        <Card>
          {installments.map((installment) => (
            <InstallmentRow key={installment.contract.id} {...installment} />
          ))}
        </Card>
      )}
    </>
  );
}

function InstallmentRow({ contract, dueDate, amountKrw }: Installment): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatProductName } = useFormatters();
  const navigation = useNavigation();
  const dayCount = countDaysUntil(dueDate);
  return (
    <ListRow
      leading={<DateTile date={dueDate} tone={getDueTone(dayCount)} />}
      title={formatProductName(contract)}
      subtitle={t(`home.due.${getDueKey(dayCount)}`, { dayCount })}
      subtitleColor={dayCount < 0 ? 'error' : 'caption'}
      trailing={<AppText weight="semibold">{formatKrw(amountKrw)}</AppText>}
      onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
    />
  );
}

function getDueKey(dayCount: number): 'overdue' | 'today' | 'tomorrow' | 'inDays' {
  if (dayCount < 0) {
    return 'overdue';
  }
  if (dayCount === 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : 'inDays';
}

function getDueTone(dayCount: number): Tone {
  if (dayCount < 0) {
    return 'error';
  }
  return dayCount <= DUE_SOON_DAY_COUNT ? 'primary' : 'neutral';
}
