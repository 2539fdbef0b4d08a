import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayClient } from '../gateway-client.js';

export interface SmsMessage {
  phone: string;
  text: string;
}

const receiptSchema = z.object({ messageId: z.string() });

@Injectable()
export class SmsGateway {
  private readonly client: GatewayClient;

  constructor(@Inject(CONFIG) config: Config) {
    this.client = new GatewayClient({
      baseUrl: config.SMS_GATEWAY_URL,
      apiKey: config.SMS_GATEWAY_API_KEY,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
      errorCode: 'SMS_UNAVAILABLE',
    });
  }

  async sendMessage(message: SmsMessage): Promise<void> {
    await this.client.sendRequest({ method: 'POST', path: '/messages', body: message, responseSchema: receiptSchema });
  }
}
