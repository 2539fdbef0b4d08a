import createClient from 'openapi-fetch';
import { ApiError } from '../lib/apiError';
import { useSessionStore } from '../state/sessionStore';
import type { paths } from './schema';
import type { Problem } from './types';

export const API_URL = '/api';

/** Long enough for a 10 MB document on a slow connection. */
const REQUEST_TIMEOUT_MS = 30_000;

type ApiResult<Data> = { data: NoInfer<Data>; error?: never } | { data?: Data; error: Problem };

export const apiClient = createClient<paths>({ baseUrl: API_URL, fetch: sendRequest });

async function sendRequest(request: Request): Promise<Response> {
  const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  // A load balancer without a healthy instance answers with a page of its own.
  if (!response.ok && !response.headers.get('content-type')?.includes('json')) {
    throw new Error(`Response with status ${response.status} has no problem details`);
  }
  if (response.status === 401) {
    useSessionStore.setState({ isExpired: true });
  }
  return response;
}

/** Returns the response body, or throws an {@link ApiError}. */
export async function readData<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await pendingResult.catch((error: Error) => {
    throw new ApiError(error.name === 'TimeoutError' ? 'TIMEOUT' : 'NETWORK_ERROR', error.message);
  });
  if (result.error !== undefined) {
    throw new ApiError(result.error.code, result.error.detail, result.error);
  }
  return result.data;
}
