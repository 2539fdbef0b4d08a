import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contract } from '../../api/types';
import { CONTRACT_GROUPS, filterByGroup } from '../../lib/contracts';
import { spacing } from '../../theme/tokens';
import { GROUP_APPEARANCES } from '../contracts/contractAppearance';
import { NoContracts } from '../contracts/NoContracts';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ShortcutTile } from '../shared/ShortcutTile';

export function ContractSummary({ contracts }: { contracts: Contract[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <View style={styles.tiles}>
        {CONTRACT_GROUPS.map((group) => {
          const groupName = t(`contracts.groups.${group}`);
          const contractCount = filterByGroup(contracts, group).length;
          return (
            <ShortcutTile
              key={group}
              {...GROUP_APPEARANCES[group]}
              label={t('home.groupCount', { group: groupName, contractCount })}
              onPress={() => navigation.navigate('Tabs', { screen: 'Contracts', params: { group } })}
            >
              <AppText variant="secondary" color="onSurfaceVariant">
                {groupName}{' '}
                <AppText variant="secondary" weight="semibold">
                  {contractCount}
                </AppText>
              </AppText>
            </ShortcutTile>
          );
        })}
      </View>
      {contracts.length === 0 && <NoContracts icon="documents" tone="primary" message={t('home.emptyMessage')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md, paddingVertical: spacing.xxs },
});
