import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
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
  /** Called for the member's own item. Other items open their contract or institution. */
  onEdit: () => void;
}

export function OccurrenceRow({ occurrence, tone, note, onEdit }: OccurrenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, selectTranslation } = useFormatters();
  const navigation = useNavigation();
  const { contractId, connectionId, title, titleEn, date, amountKrw, isOverdue } = occurrence;

  function openItem(): void {
    if (contractId) {
      navigation.navigate('ContractDetail', { contractId });
    } else if (connectionId) {
      navigation.navigate('Connection', { connectionId });
    } else {
      onEdit();
    }
  }

  return (
    <ListRow
      leading={<DateTile date={date} tone={isOverdue ? 'error' : tone} />}
      isLeadingEssential
      title={selectTranslation(title, titleEn ?? title)}
      subtitle={[t(getKindKey(occurrence)), isOverdue ? t('schedule.overdue') : note].filter(Boolean).join(' · ')}
      subtitleColor={isOverdue ? 'error' : 'caption'}
      trailing={amountKrw !== null && <AppText weight="semibold">{formatKrw(amountKrw)}</AppText>}
      onPress={openItem}
    />
  );
}

function getKindKey({ contractType, contractEvent, linkedCategory, repeat }: Occurrence): ParseKeys {
  if (contractType) {
    return `schedule.contractKinds.${contractEvent === 'maturity' ? 'maturity' : contractType}`;
  }
  return linkedCategory ? `schedule.linkedKinds.${linkedCategory}` : `schedule.ownKinds.${repeat}`;
}
