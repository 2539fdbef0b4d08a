import { useTranslation } from 'react-i18next';
import type { CultureItem } from '../api/types';
import { getEventStatus, isEvent } from '../lib/culture';
import { formatDate } from '../lib/dateFormats';
import { getCurrentYear, getToday } from '../lib/dates';
import { useLanguage } from './useLanguage';

interface CultureLabels {
  /** The kind, and the language if it is not the reader's. */
  category: string;
  /** When an event is on, or who wrote a text. */
  summary: string | null;
}

export function useCultureLabels(item: CultureItem): CultureLabels {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatEventStatus(): string {
    const { name, date } = getEventStatus(item, getToday());
    const dateStyle = date?.startsWith(String(getCurrentYear())) ? 'monthDay' : 'full';
    return t(`culture.eventStatus.${name}`, { date: date && formatDate(date, dateStyle, language) });
  }

  const kind = t(`culture.kinds.${item.kind}`);
  return {
    category: item.language === language ? kind : `${kind} · ${t(`culture.languages.${item.language}`)}`,
    summary: isEvent(item.kind) ? formatEventStatus() : item.author,
  };
}
