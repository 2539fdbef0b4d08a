import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurityDevices } from '../../api/securityDevices';
import { RegistrationHold } from '../../components/security-devices/RegistrationHold';
import { RegistrationSteps } from '../../components/security-devices/RegistrationSteps';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import type { RootScreenProps } from '../../navigation/routes';

export function RegisterSecurityDeviceScreen({ route }: RootScreenProps<'RegisterSecurityDevice'>): ReactNode {
  const { t } = useTranslation();
  const query = useSecurityDevices();
  const { kind } = route.params;
  useCaptureBlock();

  if (query.data?.registrationHoldSeconds === 0) {
    return <RegistrationSteps kind={kind} />;
  }
  return (
    <Screen title={t(`securityDevices.kinds.${kind}`)} background="surface">
      <QueryView query={query} skeleton={<Skeleton rowCounts={[2]} />}>
        {({ registrationHoldSeconds }) => (
          <RegistrationHold
            key={query.dataUpdatedAt}
            title={t('securityDevices.hold.title')}
            holdSeconds={registrationHoldSeconds}
            onEnded={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
