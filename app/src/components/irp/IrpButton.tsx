import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentIrpApplication } from '../../api/irp';
import { Button } from '../shared/Button';

/** The next action of the empty Pension tab. */
export function IrpButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useCurrentIrpApplication();
  return (
    <Button label={application ? t('irp.viewApplication') : t('irp.open')} onPress={() => navigation.navigate('Irp')} />
  );
}
