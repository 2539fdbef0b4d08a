import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreezeApi } from '../../api/accountFreeze';
import { MemberPinStep } from '../../components/auth/MemberPinStep';
import { VerifiedIdentityFlow } from '../../components/auth/VerifiedIdentityFlow';
import { useToast } from '../../components/shared/Toast';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { type ApiError, hasErrorCode } from '../../lib/apiError';
import type { RootScreenProps } from '../../navigation/routes';

export function LiftFreezeScreen({ navigation }: RootScreenProps<'LiftFreeze'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { liftFreeze } = useFreezeApi();

  /** Skips the freeze screen, which would now offer a new freeze. */
  function returnToOrigin(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'AccountFreeze' && name !== 'LiftFreeze');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  async function submitLift(
    verificationToken: string,
    pin: string,
    onVerificationRejected: (error: ApiError) => void,
  ): Promise<void> {
    try {
      await liftFreeze({ verificationToken, pin });
      showToast(t('accountFreeze.lift.done'));
      returnToOrigin();
    } catch (error) {
      if (hasErrorCode(error, 'REVERIFICATION_REQUIRED', 'VERIFIED_PERSON_MISMATCH')) {
        onVerificationRejected(error);
      } else if (hasErrorCode(error, 'FREEZE_LIFT_ON_HOLD')) {
        showToast(getErrorMessage(error));
        navigation.goBack();
      }
      throw error;
    }
  }

  return (
    <VerifiedIdentityFlow title={t('accountFreeze.lift.title')} introduction={t('accountFreeze.lift.introduction')}>
      {({ verification, onVerificationRejected }) => (
        <MemberPinStep
          description={t('accountFreeze.lift.pinPurpose')}
          onSubmit={(pin) => submitLift(verification.verificationToken, pin, onVerificationRejected)}
        />
      )}
    </VerifiedIdentityFlow>
  );
}
