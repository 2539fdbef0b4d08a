import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayClient } from '../gateway-client.js';

export interface PersonalDetails {
  name: string;
  birthDate: string;
  phone: string;
}

export interface VerifiedIdentity extends PersonalDetails {
  ci: string;
}

const identityCheckSchema = z.discriminatedUnion('result', [
  z.object({ result: z.literal('match'), ci: z.string().min(1) }),
  z.object({ result: z.literal('mismatch') }),
]);

export type IdentityCheck = z.output<typeof identityCheckSchema>;

@Injectable()
export class IdentityGateway {
  private readonly client: GatewayClient;

  constructor(@Inject(CONFIG) config: Config) {
    this.client = new GatewayClient({
      baseUrl: config.IDENTITY_GATEWAY_URL,
      apiKey: config.IDENTITY_GATEWAY_API_KEY,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
      errorCode: 'IDENTITY_SERVICE_UNAVAILABLE',
    });
  }

  checkIdentity(details: PersonalDetails): Promise<IdentityCheck> {
    return this.client.sendRequest({
      method: 'POST',
      path: '/identity-checks',
      body: details,
      responseSchema: identityCheckSchema,
    });
  }
}
