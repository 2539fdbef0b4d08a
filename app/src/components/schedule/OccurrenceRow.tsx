import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Occurrence } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { AppText } from '../shared/AppText';
import { DateTile } from '../shared/DateTile';
import { ListRow } from '../shared/ListRow';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  tone: Tone;
  /** Follows the kind of item. An overdue installment says so instead. */
  note?: string;
  /** Called for the member's own item. A contract's item opens its contract. */
  onEdit: () => void;
}

export function OccurrenceRow({ occurrence, tone, note, onEdit }: OccurrenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, selectTranslation } = useFormatters();
  const navigation = useNavigation();
  const { contractId, contractType, contractEvent, title, titleEn, date, amountKrw, repeat, isOverdue } = occurrence;
  const contractKind = contractEvent === 'maturity' ? 'maturity' : contractType;
  const kind = contractKind ? t(`schedule.contractKinds.${contractKind}`) : t(`schedule.ownKinds.${repeat}`);
  return (
    <ListRow
      leading={<DateTile date={date} tone={isOverdue ? 'error' : tone} />}
      title={selectTranslation(title, titleEn ?? title)}
      subtitle={[kind, isOverdue ? t('schedule.overdue') : note].filter(Boolean).join(' · ')}
      subtitleColor={isOverdue ? 'error' : 'caption'}
      trailing={amountKrw !== null && <AppText weight="semibold">{formatKrw(amountKrw)}</AppText>}
      onPress={contractId ? () => navigation.navigate('ContractDetail', { contractId }) : onEdit}
    />
  );
}
