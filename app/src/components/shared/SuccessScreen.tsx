import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Screen } from './Screen';
import { StatusView } from './StatusView';

interface SuccessScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** The last step of a flow. Done returns to the screen that opened the flow. */
export function SuccessScreen({ title, message, children }: SuccessScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen exitIcon="close" footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <StatusView icon="checkmark" tone="success" title={title} message={message} />
      {children}
    </Screen>
  );
}
