import { readData } from '../api/http/apiClient';
import type { IntegrityService } from '../services/integrity';
import type { Runtime } from './createRuntime';

type LaunchDependencies = Pick<Runtime, 'services' | 'publicApi' | 'credentials' | 'launchStore'>;

/** Resolves after the device's own check. The server's verdict follows without delaying the launch. */
export async function runLaunchCheck(dependencies: LaunchDependencies): Promise<void> {
  const { integrity } = dependencies.services;
  if (!integrity) {
    return;
  }
  const isRooted = await integrity.checkIsRooted();
  if (isRooted) {
    dependencies.launchStore.setState({ result: 'modified' });
  }
  // An unreachable server blocks nobody.
  requestVerdict(dependencies, integrity, { isRooted }).catch(() => undefined);
}

async function requestVerdict(
  { services, publicApi, credentials, launchStore }: LaunchDependencies,
  integrity: IntegrityService,
  { isRooted }: { isRooted: boolean },
): Promise<void> {
  const { platform, deviceId } = await credentials.describeDevice();
  if (platform === 'web') {
    return;
  }
  const body = {
    platform,
    deviceId,
    isRooted,
    appVersion: services.deviceInfo.appVersion,
    appSignature: await integrity.getAppSignature(),
  };
  launchStore.setState(await readData(publicApi.POST('/launch-checks', { body })));
}
