import { Paper, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StuckWorkGroup } from '../../api/types';
import { getColor } from '../../theme/cssVariables';

export function SummaryTiles({ groups }: { groups: StuckWorkGroup[] }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <SimpleGrid component="dl" cols={{ base: 2, xs: 3, md: groups.length }} spacing={8} m={0}>
      {groups.map(({ kind, totalCount }) => (
        <Paper key={kind} px="md" py="sm" bg={getColor(totalCount > 0 ? 'warningContainer' : 'background')}>
          <Text component="dt" size="sm" c={getColor('onSurfaceVariant')}>
            {t(`operations.kinds.${kind}.title`)}
          </Text>
          <Text component="dd" m={0} fz={26} fw={600} c={getColor(totalCount > 0 ? 'warning' : 'caption')}>
            {totalCount.toLocaleString(i18n.language)}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}
