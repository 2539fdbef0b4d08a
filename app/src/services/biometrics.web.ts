import type { BiometricsService } from './biometrics';

/** Browsers have no storage that a biometric prompt unlocks. */
export const biometrics: BiometricsService = {
  getAvailability: () => Promise.resolve('unsupported'),
  createKey: () => Promise.reject(new Error('Biometrics are unsupported in browsers')),
  signText: () => Promise.resolve({ status: 'failed' }),
  eraseKey: () => Promise.resolve(),
};
