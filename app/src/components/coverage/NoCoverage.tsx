import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { StatusView } from '../shared/StatusView';
import { COVERAGE_APPEARANCE } from './coverageAppearance';

export function NoCoverage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusView {...COVERAGE_APPEARANCE} title={t('coverage.empty.title')} message={t('coverage.empty.message')}>
      <Button
        label={t('coverage.link.title')}
        onPress={() => navigation.navigate('LinkInstitutions', { industry: 'insu' })}
      />
    </StatusView>
  );
}
