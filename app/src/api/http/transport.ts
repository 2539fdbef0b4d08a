import { ApiError } from '../../lib/apiError';
import type { NetworkService } from '../../services/network';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** Resolves with a complete response from the API, or rejects with NETWORK_ERROR or TIMEOUT. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

export function createTransport(
  network: Pick<NetworkService, 'fetch'>,
  onReachability: (isReachable: boolean) => void,
): Transport {
  return async ({ url, ...init }) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await readResponse(
        await network.fetch(url, { ...init, credentials: 'include', signal: controller.signal }),
      );
      onReachability(true);
      return response;
    } catch {
      onReachability(false);
      // On phones an aborted fetch rejects with a plain Error, so only the signal identifies a timeout.
      throw controller.signal.aborted
        ? new ApiError('TIMEOUT', `${init.method} request exceeded ${REQUEST_TIMEOUT_MS} ms`)
        : new ApiError('NETWORK_ERROR', `${init.method} request received no response from the API`);
    } finally {
      clearTimeout(timer);
    }
  };
}

async function readResponse(response: Response): Promise<HttpResponse> {
  const contentType = response.headers.get('content-type');
  // A captive portal or a load balancer without a healthy instance answers with a page of its own.
  if (response.status !== 204 && !contentType?.includes('json')) {
    throw new Error(`Response with status ${response.status} has content type ${contentType}`);
  }
  const body = await response.text();
  if (response.status !== 204) {
    // Throws on a truncated body: on Android, `text()` resolves with the bytes received before a failure or an abort.
    JSON.parse(body);
  }
  return { status: response.status, body };
}
