import type { ReactNode } from 'react';
import { useTodayLiterature } from '../../api/culture';
import { useLanguage } from '../../hooks/useLanguage';
import { DailyLiteratureCard } from '../daily-literature/DailyLiteratureCard';
import { TwoColumns } from '../shared/TwoColumns';
import { TodayLiteratureCard } from './TodayLiteratureCard';

/** Today's literature, if there is any, with its notification setting. */
export function CultureHighlights(): ReactNode {
  const { data, isPending } = useTodayLiterature(useLanguage());
  if (!isPending && !data?.item) {
    return <DailyLiteratureCard />;
  }
  return (
    <TwoColumns widthRatio={1.5} aside={<DailyLiteratureCard />}>
      <TodayLiteratureCard />
    </TwoColumns>
  );
}
