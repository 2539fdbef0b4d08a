import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CONFIG, type Config } from '../../config/config.js';
import { GatewayError } from '../gateway-client.js';
import { listBankHoldings, listDepositHoldings } from './bank-holdings.js';
import { listCardHoldings } from './card-holdings.js';
import { listInsuranceHoldings } from './insurance-holdings.js';
import { listInvestmentHoldings } from './investment-holdings.js';
import { MyDataClient } from './my-data.client.js';
import {
  type ConsentScope,
  type Holding,
  type HoldingList,
  INDUSTRIES,
  type Industry,
  type Institution,
  MyDataRefusal,
  type MyDataTokens,
} from './my-data.types.js';
import { RESULT_CODES, Transfer, type TransferRequest } from './transfer.js';

interface Consent {
  endDate: string;
  /** How the member confirmed it. */
  method: string;
}

const HOLDING_READERS: Record<Industry, (transfer: Transfer) => Promise<Holding[]>> = {
  bank: listBankHoldings,
  card: listCardHoldings,
  invest: listInvestmentHoldings,
  insu: listInsuranceHoldings,
};

const institutionListSchema = z.object({
  org_list: z.array(
    z.object({ org_code: z.string(), org_name: z.string(), org_name_en: z.string().optional(), industry: z.string() }),
  ),
});
const tokenSchema = z.object({
  access_token: z.string().optional(),
  refresh_token: z.string().optional(),
  error: z.string().optional(),
  rsp_code: z.string().optional(),
});
const revocationSchema = z.object({
  rsp_code: z.literal([RESULT_CODES.success, RESULT_CODES.tokenInvalid, RESULT_CODES.consentEnded]),
});

@Injectable()
export class MyDataGateway {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly client: MyDataClient,
  ) {}

  /** Leaves out Ondam itself, whose contracts would count twice, and industries that have no reader. */
  async listInstitutions(): Promise<Institution[]> {
    const { org_list } = await this.client.sendRequest({
      method: 'GET',
      path: '/mgmts/orgs',
      headers: { authorization: `Bearer ${this.config.MYDATA_CLIENT_SECRET}` },
      responseSchema: institutionListSchema,
    });
    return org_list.flatMap(({ org_code: code, org_name: name, org_name_en: nameEn = name, ...organization }) => {
      const industry = INDUSTRIES.find((candidate) => candidate === organization.industry);
      return industry && code !== this.config.MYDATA_ORG_CODE ? [{ code, name, nameEn, industry }] : [];
    });
  }

  issueTokens(institutionCode: string, ci: string, { endDate, method }: Consent): Promise<MyDataTokens> {
    const consent = { end_date: endDate.replaceAll('-', ''), is_scheduled: 'true', auth_method: method };
    return this.requestTokens(institutionCode, {
      grant_type: 'password',
      username: ci,
      password: JSON.stringify(consent),
    });
  }

  refreshTokens(institutionCode: string, refreshToken: string): Promise<MyDataTokens> {
    return this.requestTokens(institutionCode, { grant_type: 'refresh_token', refresh_token: refreshToken });
  }

  async revokeTokens(institutionCode: string, refreshToken: string): Promise<void> {
    await this.client.sendRequest({
      method: 'POST',
      path: '/oauth/2.0/revoke',
      body: this.createForm(institutionCode, { token: refreshToken }),
      responseSchema: revocationSchema,
    });
  }

  /** Resolves only after every page of every call has arrived. */
  async listHoldings(request: TransferRequest, scope: ConsentScope): Promise<HoldingList> {
    const transfer = new Transfer(this.client, this.config.MYDATA_API_VERSION, request);
    const readHoldings = scope === 'deposits' ? listDepositHoldings : HOLDING_READERS[request.institution.industry];
    return { holdings: await readHoldings(transfer), responseCache: transfer.responseCache };
  }

  private async requestTokens(institutionCode: string, grant: Record<string, string>): Promise<MyDataTokens> {
    const response = await this.client.sendRequest({
      method: 'POST',
      path: '/oauth/2.0/token',
      body: this.createForm(institutionCode, grant),
      responseSchema: tokenSchema,
    });
    const { access_token: accessToken, refresh_token: refreshToken = grant.refresh_token, error, rsp_code } = response;
    if (accessToken && refreshToken) {
      return { accessToken, refreshToken };
    }
    if (rsp_code === RESULT_CODES.notACustomer) {
      throw new MyDataRefusal('not_a_customer');
    }
    if (error === 'invalid_grant') {
      throw new MyDataRefusal('consent_ended');
    }
    throw new GatewayError(
      'MYDATA_UNAVAILABLE',
      `Institution ${institutionCode} issued no token: ${error ?? rsp_code}`,
    );
  }

  private createForm(institutionCode: string, fields: Record<string, string>): URLSearchParams {
    const { MYDATA_CLIENT_ID, MYDATA_CLIENT_SECRET } = this.config;
    return new URLSearchParams({
      org_code: institutionCode,
      client_id: MYDATA_CLIENT_ID,
      client_secret: MYDATA_CLIENT_SECRET,
      ...fields,
    });
  }
}
