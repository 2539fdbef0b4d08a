import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { GROUP_APPEARANCES } from '../contracts/contractAppearance';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { Screen } from '../shared/Screen';
import { StatusView } from '../shared/StatusView';
import { TaxCreditCard } from '../tax-credit/TaxCreditCard';

const FACTS = [
  { name: 'taxCredit', icon: 'receipt' },
  { name: 'limit', icon: 'calendar' },
  { name: 'requirements', icon: 'id-card' },
] as const;

export function IrpIntroduction({ maxMonthlyKrw }: { maxMonthlyKrw: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isLimitReached = maxMonthlyKrw === '0';
  return (
    <Screen
      title={t('irp.open')}
      aside={<TaxCreditCard />}
      footer={
        <Button
          label={t('irp.start')}
          isDisabled={isOffline || isLimitReached}
          onPress={() => navigation.navigate('IrpApplication')}
        />
      }
    >
      <OfflineNotice />
      {isLimitReached && <Banner tone="warning" message={t('irp.limitReached')} />}
      <StatusView
        {...GROUP_APPEARANCES.pension}
        title={t('irp.introduction.title')}
        message={t('contracts.empty.pension')}
      />
      <Card>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="pension" />}
            title={t(`irp.introduction.${name}.title`)}
            subtitle={t(`irp.introduction.${name}.message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
