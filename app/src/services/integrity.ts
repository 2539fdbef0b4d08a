import { applicationId } from 'expo-application';
import { isRootedExperimentalAsync } from 'expo-device';
import { Platform } from 'react-native';
import { deviceSecurityModule } from '../../modules/device-security';

/** No method rejects: a signal that cannot be read is false or null. */
export interface IntegrityService {
  checkIsRooted: () => Promise<boolean>;
  /** Android: the SHA-256 of the signing certificate in lowercase hex. iOS: the application id. */
  getAppSignature: () => Promise<string | null>;
  /** Digits, as in 01012345678. Null on iOS, without the phone permission, or if the SIM stores no number. */
  readSimPhone: () => Promise<string | null>;
}

/** Null in browsers. */
export const integrity: IntegrityService | null = {
  checkIsRooted: () => isRootedExperimentalAsync().catch(() => false),

  async getAppSignature() {
    if (Platform.OS === 'ios') {
      return applicationId;
    }
    const certificateHash = await deviceSecurityModule?.getSigningCertificateHash().catch(() => null);
    return certificateHash ?? null;
  },

  async readSimPhone() {
    const simPhone = await deviceSecurityModule?.getSimPhoneNumber().catch(() => null);
    // Carriers store the number with or without the country code.
    return simPhone ? simPhone.replace(/^\+820?/, '0').replace(/\D/g, '') : null;
  },
};
