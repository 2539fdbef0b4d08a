import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentIrpApplication } from '../../api/irp';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

/** Offers an IRP, or names the state of the member's application. */
export function IrpCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useCurrentIrpApplication();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={application ? 'document-text' : 'add'} tone="pension" />}
        title={application ? t('irp.title') : t('irp.open')}
        subtitle={application ? t(`irp.states.${application.state}`) : t('irp.introduction.title')}
        trailingIcon="chevron-forward"
        onPress={() => navigation.navigate('Irp')}
      />
    </Card>
  );
}
