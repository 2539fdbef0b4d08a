import type { IntegrityService } from '@ondam/app/src/services/integrity';

interface IntegritySignals {
  isRooted?: boolean;
  appSignature?: string | null;
  simPhone?: string | null;
}

export function createFakeIntegrity({
  isRooted = false,
  appSignature = 'kr.ondam.app',
  simPhone = null,
}: IntegritySignals = {}): IntegrityService {
  return {
    checkIsRooted: () => Promise.resolve(isRooted),
    getAppSignature: () => Promise.resolve(appSignature),
    readSimPhone: () => Promise.resolve(simPhone),
  };
}
