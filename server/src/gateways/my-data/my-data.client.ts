import { randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayClient, type GatewayRequest } from '../gateway-client.js';

const TRANSACTION_ID_SIZE_BYTES = 7;

@Injectable()
export class MyDataClient {
  private readonly client: GatewayClient;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.client = new GatewayClient({
      baseUrl: config.MYDATA_URL,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
      errorCode: 'MYDATA_UNAVAILABLE',
    });
  }

  /** A failure has an HTTP error status and a result code in its body. */
  sendRequest<ResponseBody>(request: GatewayRequest<ResponseBody>): Promise<ResponseBody> {
    const serial = randomBytes(TRANSACTION_ID_SIZE_BYTES).toString('hex').toUpperCase();
    const headers = { ...request.headers, 'x-api-tran-id': `${this.config.MYDATA_ORG_CODE}M${serial}` };
    return this.client.sendRequest({ ...request, headers, readsErrorBody: true });
  }
}
