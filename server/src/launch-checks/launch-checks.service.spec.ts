import { describe, expect, it } from 'vitest';
import { LaunchChecksService } from './launch-checks.service.js';

const service = new LaunchChecksService({
  APP_SIGNATURES: ['AB:CD:01'],
  BLOCKED_DEVICE_IDS: ['blocked'],
  MIN_APP_VERSION: '1.9.0',
});
const genuineSignals = {
  platform: 'android',
  appVersion: '1.9.0',
  deviceId: 'phone',
  isRooted: false,
  appSignature: 'abcd01',
};

describe('checkLaunch', () => {
  it.each([
    [{}, 'passed'],
    [{ appVersion: '1.10.0' }, 'passed'],
    [{ appVersion: '1.8.9' }, 'update_required'],
    [{ isRooted: true }, 'modified'],
    [{ appSignature: 'abcd02' }, 'modified'],
    [{ appSignature: null }, 'modified'],
    [{ deviceId: 'blocked' }, 'modified'],
  ])('evaluates %j as %s', (overrides, expected) => {
    expect(service.checkLaunch({ ...genuineSignals, ...overrides }).result).toBe(expected);
  });
});
