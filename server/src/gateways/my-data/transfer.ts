import { z } from 'zod';
import { GatewayError } from '../gateway-client.js';
import type { MyDataClient } from './my-data.client.js';
import { type Institution, MyDataRefusal, type ResponseCache, type TransferType } from './my-data.types.js';

const PAGE_LIMIT = '500';
/** Ends the paging of an institution that never stops sending `next_page`. */
const MAX_PAGE_COUNT = 200;

export const RESULT_CODES = {
  success: '00000',
  unchanged: '00001',
  tokenInvalid: '40101',
  consentEnded: '40106',
  notACustomer: '40403',
} as const;
/** On a first page, these mean that there is nothing: no customer for a list, a closed asset for a detail. */
const EMPTY_RESULT_CODES: Record<Call['method'], string[]> = {
  GET: [RESULT_CODES.notACustomer],
  POST: ['40305', '40402'],
};
const REFUSAL_REASONS: Record<string, MyDataRefusal['reason']> = {
  [RESULT_CODES.tokenInvalid]: 'token_expired',
  [RESULT_CODES.consentEnded]: 'consent_ended',
};

const envelopeSchema = z.looseObject({
  rsp_code: z.string(),
  search_timestamp: z.string().nullish(),
  next_page: z.string().nullish(),
});

export interface TransferRequest {
  institution: Institution;
  accessToken: string;
  type: TransferType;
  previousResponses: ResponseCache;
}

interface Call {
  method: 'GET' | 'POST';
  resource: string;
  parameters: Record<string, string>;
}

/** The calls of one sync with one institution: paging, result codes and unchanged responses. */
export class Transfer {
  readonly responseCache: ResponseCache = {};

  constructor(
    private readonly client: MyDataClient,
    private readonly apiVersion: string,
    private readonly request: TransferRequest,
  ) {}

  get institution(): Institution {
    return this.request.institution;
  }

  /** Returns the pages of a list. */
  fetchList<Page>(resource: string, pageSchema: z.ZodType<Page>): Promise<Page[]> {
    return this.fetchPages({ method: 'GET', resource, parameters: {} }, pageSchema);
  }

  /** Returns the pages about one asset, or none if that asset is closed. */
  fetchDetail<Page>(resource: string, parameters: Call['parameters'], pageSchema: z.ZodType<Page>): Promise<Page[]> {
    return this.fetchPages({ method: 'POST', resource, parameters }, pageSchema);
  }

  /** `pageSchema` must accept its own output, which is what the cache holds. */
  private async fetchPages<Page>(call: Call, pageSchema: z.ZodType<Page>): Promise<Page[]> {
    const cacheKey = JSON.stringify([call.resource, call.parameters]);
    const previous = this.request.previousResponses[cacheKey];
    const firstPage = await this.sendCall(call, { search_timestamp: previous?.searchTimestamp ?? '0' });
    if (previous && firstPage.rsp_code === RESULT_CODES.unchanged) {
      this.responseCache[cacheKey] = previous;
      return previous.pages.map((page) => pageSchema.parse(page));
    }
    if (EMPTY_RESULT_CODES[call.method].includes(firstPage.rsp_code)) {
      return [];
    }

    const pages = [this.parsePage(call, firstPage, pageSchema)];
    let nextPage = firstPage.next_page;
    while (nextPage) {
      if (pages.length === MAX_PAGE_COUNT) {
        throw this.createError(call, `more than ${MAX_PAGE_COUNT} pages`);
      }
      const page = await this.sendCall(call, { next_page: nextPage });
      pages.push(this.parsePage(call, page, pageSchema));
      nextPage = page.next_page;
    }
    this.responseCache[cacheKey] = { searchTimestamp: firstPage.search_timestamp ?? '0', pages };
    return pages;
  }

  private sendCall(
    { method, resource, parameters }: Call,
    position: Call['parameters'],
  ): Promise<z.output<typeof envelopeSchema>> {
    const { institution, accessToken, type } = this.request;
    const fields = { org_code: institution.code, limit: PAGE_LIMIT, ...parameters, ...position };
    return this.client.sendRequest({
      method,
      path: `/${this.apiVersion}/${institution.industry}/${resource}`,
      headers: { authorization: `Bearer ${accessToken}`, 'x-api-type': type },
      ...(method === 'GET' ? { query: fields } : { body: fields }),
      responseSchema: envelopeSchema,
    });
  }

  private parsePage<Page>(call: Call, response: z.output<typeof envelopeSchema>, pageSchema: z.ZodType<Page>): Page {
    const refusalReason = REFUSAL_REASONS[response.rsp_code];
    if (refusalReason) {
      throw new MyDataRefusal(refusalReason);
    }
    if (response.rsp_code !== RESULT_CODES.success) {
      throw this.createError(call, `rsp_code ${response.rsp_code}`);
    }
    const { data, error } = pageSchema.safeParse(response);
    if (error) {
      throw this.createError(call, `invalid fields ${error.issues.map(({ path }) => path.join('.')).join(', ')}`);
    }
    return data;
  }

  private createError({ resource }: Call, cause: string): GatewayError {
    return new GatewayError(
      'MYDATA_UNAVAILABLE',
      `Institution ${this.institution.code} answered ${resource} with ${cause}`,
    );
  }
}
