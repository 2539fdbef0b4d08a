import type { ReactElement } from 'react';
import { UnavailablePage } from '../pages/UnavailablePage';
import { useCurrentAccount } from '../state/AccountContext';
import { listAllowedSections, type Section } from './sections';

export function SectionRoute({ section }: { section: Section }): ReactElement {
  const isAllowed = listAllowedSections(useCurrentAccount()).includes(section);
  return isAllowed ? <section.page /> : <UnavailablePage reason="forbidden" />;
}
