import { isRootedExperimentalAsync } from 'expo-device';
import { Platform } from 'react-native';
import { deviceSecurityModule } from '../../../modules/device-security';
import { integrity } from '../../../src/services/integrity';

jest.mock('expo-application', () => ({ applicationId: 'kr.ondam.app' }));
jest.mock('expo-device', () => ({ isRootedExperimentalAsync: jest.fn() }));
jest.mock('../../../modules/device-security', () => ({
  deviceSecurityModule: { getSigningCertificateHash: jest.fn(), getSimPhoneNumber: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

it('reports a rooted device', async () => {
  jest.mocked(isRootedExperimentalAsync).mockResolvedValue(true);

  expect(await integrity.checkIsRooted()).toBe(true);
});

it('reports a failed root check as not rooted', async () => {
  jest.mocked(isRootedExperimentalAsync).mockRejectedValue(new Error('Root detection failed'));

  expect(await integrity.checkIsRooted()).toBe(false);
});

it('uses the application id as the signature on iOS', async () => {
  expect(await integrity.getAppSignature()).toBe('kr.ondam.app');
});

it('uses the certificate hash as the signature on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(deviceSecurityModule.getSigningCertificateHash).mockResolvedValue('fac61745');

  expect(await integrity.getAppSignature()).toBe('fac61745');
});

it('has no signature on Android without the native module', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(jest.requireMock('../../../modules/device-security'), 'deviceSecurityModule', null);

  expect(await integrity.getAppSignature()).toBeNull();
});

it.each([
  ['+821012345678', '01012345678'],
  ['010-1234-5678', '01012345678'],
  ['', null],
])('reads the SIM number "%s" as %s', async (simPhone, expected) => {
  jest.mocked(deviceSecurityModule.getSimPhoneNumber).mockResolvedValue(simPhone);

  expect(await integrity.readSimPhone()).toBe(expected);
});

it('has no SIM number without the phone permission', async () => {
  jest.mocked(deviceSecurityModule.getSimPhoneNumber).mockRejectedValue(new Error('SecurityException'));

  expect(await integrity.readSimPhone()).toBeNull();
});
