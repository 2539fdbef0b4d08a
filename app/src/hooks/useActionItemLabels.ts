import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../api/types';
import { useFormatters } from './useFormatters';

export function useActionItemLabels(item: ActionItem): { title: string; detail: string } {
  const { t } = useTranslation();
  const { formatKrw, formatDate, selectTranslation } = useFormatters();
  const name = 'name' in item ? selectTranslation(item.name, item.nameEn) : '';
  const otherCount = 'institutionCodes' in item ? item.institutionCodes.length - 1 : 0;
  const values = {
    name: otherCount > 0 ? t('actionItems.nameWithOthers', { name, otherCount }) : name,
    date: 'date' in item ? formatDate(item.date, 'monthDay') : '',
    amount: 'amountKrw' in item ? formatKrw(item.amountKrw) : '',
  };
  return {
    title: t(`actionItems.kinds.${item.kind}.title`, values),
    detail: t(`actionItems.kinds.${item.kind}.detail`, values),
  };
}
