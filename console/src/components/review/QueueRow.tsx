import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, type To } from 'react-router';
import { isOpenState, type QueueItem } from '../../lib/queueItems';
import { revealElement } from '../../lib/revealElement';
import { DueBadge } from './DueBadge';
import classes from './QueueRow.module.css';
import { StateBadge } from './StateBadge';

export function QueueRow({ item, to, isSelected }: { item: QueueItem; to: To; isSelected: boolean }): ReactElement {
  return (
    <li ref={isSelected ? revealElement : undefined} className={classes.row}>
      <Link to={to} className={classes.link} aria-current={isSelected}>
        <Group justify="space-between" gap={8} wrap="nowrap">
          <Text fw={600} truncate>
            {item.memberName}
          </Text>
          {isOpenState(item.state) && item.dueDate ? (
            <DueBadge dueDate={item.dueDate} />
          ) : (
            <StateBadge state={item.state} />
          )}
        </Group>
        <Group justify="space-between" gap={8} mt={2} wrap="nowrap" c="dimmed">
          <Text size="xs" truncate>
            {item.caption}
          </Text>
          <Text fz={12} flex="none">
            {item.referenceNo}
          </Text>
        </Group>
      </Link>
    </li>
  );
}
