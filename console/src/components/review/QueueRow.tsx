import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, type To } from 'react-router';
import { isOpenState, type QueueItem } from '../../lib/queueItems';
import { revealElement } from '../../lib/revealElement';
import { StatusBadge } from '../shared/StatusBadge';
import { DueBadge } from './DueBadge';
import classes from './QueueRow.module.css';
import { StateBadge } from './StateBadge';

export function QueueRow({ item, to, isSelected }: { item: QueueItem; to: To; isSelected: boolean }): ReactElement {
  const { t } = useTranslation();
  const { memberName, captions, state, dueDate } = item;

  function renderBadge(): ReactElement {
    if (state === 'more_info') {
      // The state's full name leaves no room for the captions.
      return <StatusBadge tone="warning">{t('queue.waiting')}</StatusBadge>;
    }
    return isOpenState(state) && dueDate ? <DueBadge dueDate={dueDate} /> : <StateBadge state={state} />;
  }

  return (
    <li ref={isSelected ? revealElement : undefined} className={classes.row}>
      <Link to={to} className={classes.link} aria-current={isSelected}>
        <div className={classes.summary}>
          <Text fw={600} lh={1.4} truncate>
            {memberName}
          </Text>
          {captions.filter(Boolean).map((caption) => (
            <Text key={caption} size="xs" c="dimmed">
              {caption}
            </Text>
          ))}
        </div>
        {renderBadge()}
      </Link>
    </li>
  );
}
