import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricAvailability, useBiometricKind } from '../../api/biometrics';
import type { SignInMethod } from '../../api/types';
import { CERTIFICATE_PERMISSIONS, usePermissions } from '../../hooks/usePermissions';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { StepScreen } from '../shared/StepScreen';
import { SIGN_IN_METHOD_ICONS } from './signInMethodIcons';

const SIGN_IN_METHODS: SignInMethod[] = ['pin', 'biometric', 'third_party_cert', 'financial_cert', 'joint_cert'];

interface SignInMethodPickerProps {
  hasBiometricKey: boolean;
  onSelect: (method: SignInMethod) => void;
}

export function SignInMethodPicker({ hasBiometricKey, onSelect }: SignInMethodPickerProps): ReactNode {
  const { t } = useTranslation();
  const availability = useBiometricAvailability();
  const biometricKind = useBiometricKind();
  const { statuses } = usePermissions();
  const deniedPermission = CERTIFICATE_PERMISSIONS.find((name) => statuses?.[name] === 'denied');

  function getUnavailableReason(method: SignInMethod): string | undefined {
    if (method === 'pin') {
      return undefined;
    }
    if (method !== 'biometric') {
      return deniedPermission && t(`permissions.${deniedPermission}.missing`);
    }
    if (availability === 'unsupported' || availability === 'notEnrolled') {
      return t(`biometrics.unavailable.${availability}`);
    }
    return hasBiometricKey ? undefined : t('biometrics.unavailable.notEnabled');
  }

  return (
    <StepScreen
      header={{ title: t('auth.signIn') }}
      question={t('signIn.question')}
      description={t('signIn.description')}
    >
      <Card>
        {SIGN_IN_METHODS.map((method) => {
          const reason = getUnavailableReason(method);
          const name = method === 'biometric' ? (biometricKind ?? method) : method;
          // An unavailable certificate method still opens, because its screen links to the permission's setting.
          const canOpen = reason === undefined || method !== 'biometric';
          return (
            <ListRow
              key={method}
              leading={<IconTile icon={SIGN_IN_METHOD_ICONS[name]} tone={reason ? 'neutral' : 'primary'} />}
              title={t(`signIn.methods.${name}`)}
              subtitle={reason ?? t(`signIn.hints.${method}`)}
              subtitleColor={reason ? 'warning' : 'caption'}
              trailingIcon={canOpen ? 'chevron-forward' : undefined}
              onPress={canOpen ? () => onSelect(method) : undefined}
            />
          );
        })}
      </Card>
    </StepScreen>
  );
}
