import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByUrgency, type ValuedConnection } from '../../lib/connections';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ConnectionRow } from './ConnectionRow';

const COLLAPSED_ROW_COUNT = 3;

export function ConnectionsCard({ connections }: { connections: ValuedConnection[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  // The button takes the space of a row, so it never hides only one.
  const isCollapsible = connections.length > COLLAPSED_ROW_COUNT + 1;
  const rowCount = isCollapsible && !isExpanded ? COLLAPSED_ROW_COUNT : connections.length;
  return (
    <Card>
      {sortByUrgency(connections)
        .slice(0, rowCount)
        .map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} />
        ))}
      {isCollapsible && (
        <Button
          label={
            isExpanded ? t('connections.showFewer') : t('connections.showAll', { institutionCount: connections.length })
          }
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
