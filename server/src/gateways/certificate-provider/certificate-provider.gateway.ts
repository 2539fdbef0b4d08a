import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayClient } from '../gateway-client.js';
import type { PersonalDetails } from '../identity/identity.gateway.js';

export const providerSchema = z.object({
  code: z.string(),
  kind: z.enum(['third_party_cert', 'financial_cert']),
  name: z.string(),
  nameEn: z.string(),
  isAvailable: z.boolean(),
});
export const approvalStateSchema = z.enum(['pending', 'approved', 'declined', 'expired']);

const providerListSchema = z.object({ items: z.array(providerSchema) });
const approvalRequestSchema = z.object({ requestId: z.string().min(1), expiresInSeconds: z.int().positive() });
const approvalStatusSchema = z.object({ state: approvalStateSchema });
const verifiedSignerSchema = z.object({ ci: z.string().min(1) });

export type CertificateProvider = z.output<typeof providerSchema>;
export type ApprovalState = z.output<typeof approvalStateSchema>;

@Injectable()
export class CertificateProviderGateway {
  private readonly client: GatewayClient;

  constructor(@Inject(CONFIG) config: Config) {
    this.client = new GatewayClient({
      baseUrl: config.CERTIFICATE_PROVIDER_URL,
      apiKey: config.CERTIFICATE_PROVIDER_API_KEY,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
      errorCode: 'CERTIFICATE_PROVIDER_UNAVAILABLE',
    });
  }

  async listProviders(): Promise<CertificateProvider[]> {
    const { items } = await this.client.sendRequest({
      method: 'GET',
      path: '/providers',
      responseSchema: providerListSchema,
    });
    return items;
  }

  requestApproval(providerCode: string, person: PersonalDetails): Promise<z.output<typeof approvalRequestSchema>> {
    return this.client.sendRequest({
      method: 'POST',
      path: '/requests',
      body: { providerCode, ...person },
      responseSchema: approvalRequestSchema,
    });
  }

  async getApprovalState(requestId: string): Promise<ApprovalState> {
    const path = `/requests/${encodeURIComponent(requestId)}`;
    const { state } = await this.client.sendRequest({ method: 'GET', path, responseSchema: approvalStatusSchema });
    return state;
  }

  /** Returns the signer's CI. Some providers allow one call per request. */
  async verifyApproval(requestId: string): Promise<string> {
    const path = `/requests/${encodeURIComponent(requestId)}/verify`;
    const { ci } = await this.client.sendRequest({ method: 'POST', path, responseSchema: verifiedSignerSchema });
    return ci;
  }
}
