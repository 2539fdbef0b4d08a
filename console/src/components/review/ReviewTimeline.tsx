import { Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle } from 'react-icons/io5';
import { useFormatters } from '../../hooks/useFormatters';
import { revealElement } from '../../lib/revealElement';
import { useCurrentAccount } from '../../state/AccountContext';
import { Quote } from '../shared/Quote';
import classes from './ReviewTimeline.module.css';

export interface TimelineEvent {
  title: string;
  at: string;
  staffName?: string | null;
  message?: string | null;
}

/** Scrolls to an event that someone else added while the item was open, which explains a conflict. */
export function ReviewTimeline({ events }: { events: TimelineEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const account = useCurrentAccount();
  const [initialEventCount] = useState(events.length);
  return (
    <ol className={classes.timeline} aria-label={t('review.timeline')}>
      {events.map(({ title, at, staffName, message }, index) => (
        <li
          key={index}
          ref={index >= initialEventCount && staffName !== account.name ? revealElement : undefined}
          className={classes.event}
        >
          <IoCheckmarkCircle size={22} className={classes.marker} aria-hidden />
          <Text size="sm" fw={600}>
            {title}
          </Text>
          <Text size="xs" c="dimmed" mb={message ? 4 : 0}>
            {formatDateTime(at)}
            {staffName && ` · ${staffName}`}
          </Text>
          {message && <Quote text={message} />}
        </li>
      ))}
    </ol>
  );
}
