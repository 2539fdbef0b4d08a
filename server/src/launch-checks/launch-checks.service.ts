import { Inject, Injectable } from '@nestjs/common';
import { isOlderVersion } from '../common/app-version.js';
import { CONFIG, type Config } from '../config/config.js';
import type { LaunchSignalsDto, LaunchVerdictDto } from './dto/launch-check.dto.js';

/** Evaluates signals that the client reports about itself, so it deters tampering but cannot rule it out. */
@Injectable()
export class LaunchChecksService {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  checkLaunch(signals: LaunchSignalsDto): LaunchVerdictDto {
    const storeUrl = signals.platform === 'ios' ? this.config.IOS_STORE_URL : this.config.ANDROID_STORE_URL;
    if (this.isModified(signals)) {
      return { result: 'modified', storeUrl };
    }
    return {
      result: isOlderVersion(signals.appVersion, this.config.MIN_APP_VERSION) ? 'update_required' : 'passed',
      storeUrl,
    };
  }

  private isModified({ isRooted, deviceId, appSignature }: LaunchSignalsDto): boolean {
    const isKnownSignature =
      appSignature !== null &&
      this.config.APP_SIGNATURES.map(normalizeSignature).includes(normalizeSignature(appSignature));
    return isRooted || !isKnownSignature || this.config.BLOCKED_DEVICE_IDS.includes(deviceId);
  }
}

/** keytool and the Play Console print a fingerprint as `AB:CD:…`. */
function normalizeSignature(signature: string): string {
  return signature.replaceAll(':', '').toLowerCase();
}
