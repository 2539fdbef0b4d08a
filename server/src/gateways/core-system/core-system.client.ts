import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayClient } from '../gateway-client.js';

@Injectable()
export class CoreSystemClient extends GatewayClient {
  constructor(@Inject(CONFIG) config: Config) {
    super({
      baseUrl: config.CORE_SYSTEM_URL,
      apiKey: config.CORE_SYSTEM_API_KEY,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
      errorCode: 'CORE_SYSTEM_UNAVAILABLE',
    });
  }
}
