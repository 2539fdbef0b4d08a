import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { COVERAGE_APPEARANCE } from './coverageAppearance';

/** Opens the coverage overview. */
export function CoverageRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile {...COVERAGE_APPEARANCE} />}
      title={t('coverage.title')}
      subtitle={t('coverage.summary')}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate('Coverage')}
    />
  );
}
