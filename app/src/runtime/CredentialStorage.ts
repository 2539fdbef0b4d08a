import type { DeviceDescription, Tokens } from '../api/types';
import { hasTokenExpired } from '../lib/accessToken';
import type { DeviceServices } from '../services/deviceServices';

const USER_ID_KEY = 'ondam.userId';
const IS_DEVICE_REGISTERED_KEY = 'ondam.isDeviceRegistered';
const IS_COOKIE_MARKED_KEY = 'ondam.isCookieMarkedForRevocation';
const DEVICE_ID_KEY = 'ondam.deviceId';
const OTP_ID_KEY_PREFIX = 'ondam.otpId.';

const TOKEN_NAMES = ['accessToken', 'refreshToken', 'deviceToken'] as const;
type TokenName = (typeof TOKEN_NAMES)[number];

export type StoredSession = Pick<Tokens, 'userId'> & Partial<Tokens>;

export function getOtpStorageKey(securityDeviceId: string): string {
  return `ondam.otp.${securityDeviceId}`;
}

/**
 * Tokens go to the secure store, where there is one. Plain storage records only that they exist: browsers cannot
 * read their cookies, and iOS keeps keychain items after an uninstall.
 */
export class CredentialStorage {
  private readonly usesCookies: boolean;

  constructor(private readonly services: DeviceServices) {
    this.usesCookies = services.secureStorage === null;
  }

  async readSession(): Promise<StoredSession | null> {
    const [userId, storedAccessToken, refreshToken] = await Promise.all([
      this.readMarker(USER_ID_KEY),
      this.readToken('accessToken'),
      this.readToken('refreshToken'),
    ]);
    // Without a token the session refreshes first, which saves the launch a round of refused requests.
    const accessToken = storedAccessToken && hasTokenExpired(storedAccessToken) ? undefined : storedAccessToken;
    return userId && (refreshToken || this.usesCookies) ? { userId, accessToken, refreshToken } : null;
  }

  /** If a store fails, the sign-in still lasts until the app closes. */
  async saveTokens(tokens: Tokens): Promise<void> {
    const { plainStorage } = this.services;
    await Promise.allSettled([
      ...TOKEN_NAMES.map((name) => this.saveToken(name, tokens[name])),
      plainStorage.setItem(USER_ID_KEY, tokens.userId),
      tokens.hasNewDeviceToken ? plainStorage.setItem(IS_DEVICE_REGISTERED_KEY, 'true') : undefined,
      this.unmarkCookie(),
    ]);
  }

  /** Keeps the device token, so the PIN signs in again. */
  async eraseSession(): Promise<void> {
    const { plainStorage, secureStorage } = this.services;
    await Promise.allSettled([
      plainStorage.removeItem(USER_ID_KEY),
      secureStorage?.removeItem('ondam.accessToken'),
      secureStorage?.removeItem('ondam.refreshToken'),
    ]);
  }

  async markCookieForRevocation(): Promise<void> {
    if (this.usesCookies) {
      await this.services.plainStorage.setItem(IS_COOKIE_MARKED_KEY, 'true');
    }
  }

  async readIsCookieMarked(): Promise<boolean> {
    return (await this.readMarker(IS_COOKIE_MARKED_KEY)) !== null;
  }

  unmarkCookie(): Promise<void> {
    return this.services.plainStorage.removeItem(IS_COOKIE_MARKED_KEY);
  }

  readDeviceToken(): Promise<string | undefined> {
    return this.readToken('deviceToken');
  }

  async readIsDeviceRegistered(): Promise<boolean> {
    const hasToken = this.usesCookies || (await this.readDeviceToken()) !== undefined;
    return hasToken && (await this.readMarker(IS_DEVICE_REGISTERED_KEY)) !== null;
  }

  eraseDeviceRegistration(): Promise<void> {
    return this.services.plainStorage.removeItem(IS_DEVICE_REGISTERED_KEY);
  }

  async eraseDeviceToken(): Promise<void> {
    await this.services.secureStorage?.removeItem('ondam.deviceToken');
  }

  /** The secure store cannot list its keys, so `eraseOtp` needs this record. */
  saveOtpId(userId: string, securityDeviceId: string): Promise<void> {
    return this.services.plainStorage.setItem(OTP_ID_KEY_PREFIX + userId, securityDeviceId);
  }

  async eraseOtp(userId: string): Promise<void> {
    const securityDeviceId = await this.readMarker(OTP_ID_KEY_PREFIX + userId);
    if (securityDeviceId !== null) {
      await this.services.secureStorage?.removeItem(getOtpStorageKey(securityDeviceId));
      await this.services.plainStorage.removeItem(OTP_ID_KEY_PREFIX + userId);
    }
  }

  /** What every sign-in on this device sends beside its credential. */
  async readSignInContext(): Promise<{ deviceToken?: string; simPhone?: string }> {
    return {
      deviceToken: await this.readDeviceToken(),
      simPhone: (await this.services.integrity?.readSimPhone()) ?? undefined,
    };
  }

  async describeDevice(): Promise<DeviceDescription> {
    const { platform, getDeviceName, getVendorId } = this.services.deviceInfo;
    return {
      platform,
      deviceName: getDeviceName(),
      deviceId: (await getVendorId()) ?? (await this.getOrCreateDeviceId()),
    };
  }

  private async getOrCreateDeviceId(): Promise<string> {
    const deviceId = (await this.readMarker(DEVICE_ID_KEY)) ?? this.services.crypto.generateUuid();
    await this.services.plainStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  /** An unreadable value counts as absent, so the member signs in again instead of being locked out. */
  private async readToken(name: TokenName): Promise<string | undefined> {
    const token = await this.services.secureStorage?.getItem(`ondam.${name}`).catch(() => null);
    return token ?? undefined;
  }

  private readMarker(key: string): Promise<string | null> {
    return this.services.plainStorage.getItem(key).catch(() => null);
  }

  private async saveToken(name: TokenName, token: string | undefined): Promise<void> {
    if (token) {
      await this.services.secureStorage?.setItem(`ondam.${name}`, token);
    }
  }
}
