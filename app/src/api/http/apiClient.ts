import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from '../../lib/apiError';
import type { paths } from '../schema';
import type { Problem } from '../types';
import type { Transport } from './transport';

export type ApiClient = Client<paths>;

type ApiResult<Data> = { data: NoInfer<Data>; error?: never } | { data?: Data; error: Problem };

export function createApiClient(baseUrl: string, transport: Transport): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) => {
      const { status, body } = await transport({
        url: request.url,
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
      });
      return new Response(body || null, { status });
    },
  });
}

/** Returns the response body, or throws its problem details as an {@link ApiError}. */
export async function readData<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await pendingResult;
  if (result.error !== undefined) {
    throw new ApiError(result.error.code, result.error.detail, result.error);
  }
  return result.data;
}
