import type { SignInMethod } from '../../api/types';
import type { BiometricKind } from '../../services/biometrics';
import type { IconName } from '../shared/Icon';

export const SIGN_IN_METHOD_ICONS: Record<SignInMethod | BiometricKind, IconName> = {
  pin: 'keypad',
  biometric: 'finger-print',
  fingerprint: 'finger-print',
  face: 'scan',
  third_party_cert: 'chatbubble-ellipses',
  financial_cert: 'cloud-done',
  joint_cert: 'ribbon',
};
