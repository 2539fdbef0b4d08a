import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { formatHour } from '../../lib/dateFormats';
import { ChoiceField } from '../shared/ChoiceField';
import { Sheet } from '../shared/Sheet';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface SendHourSheetProps {
  selectedHour: number;
  onSelect: (hour: number) => void;
  onClose: () => void;
}

export function SendHourSheet({ selectedHour, onSelect, onClose }: SendHourSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  function selectHour(value: string): void {
    onClose();
    onSelect(Number(value));
  }

  return (
    <Sheet title={t('dailyLiterature.timeTitle')} onClose={onClose}>
      <ChoiceField
        label={t('dailyLiterature.time')}
        options={HOURS.map((hour) => ({ value: String(hour), label: formatHour(hour, language) }))}
        selectedValue={String(selectedHour)}
        onSelect={selectHour}
      />
    </Sheet>
  );
}
