import { z } from 'zod';
import { DomainError } from '../common/errors/domain-error.js';
import type { ErrorCode } from '../common/errors/error-code.js';

/** The external system gave no valid response. It may still have processed the request. */
export class GatewayError extends DomainError {}

interface GatewayOptions {
  baseUrl: string;
  /** Sent as a bearer token. */
  apiKey?: string;
  timeoutMs: number;
  errorCode: ErrorCode;
}

export interface GatewayRequest<ResponseBody> {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  /** The customer whom the request concerns. A header keeps it out of access logs. */
  ci?: string;
  headers?: Record<string, string>;
  /** Separate from `path`, which error messages quote. */
  query?: Record<string, string>;
  /** URLSearchParams are sent as a form, anything else as JSON. */
  body?: object;
  /** Parses the body of an HTTP error too, for a system that puts its result code there. */
  readsErrorBody?: boolean;
  responseSchema: z.ZodType<ResponseBody>;
}

export class GatewayClient {
  constructor(private readonly options: GatewayOptions) {}

  async sendRequest<ResponseBody>(request: GatewayRequest<ResponseBody>): Promise<ResponseBody> {
    try {
      return request.responseSchema.parse(await this.fetchJson(request));
    } catch (error) {
      const message = `Gateway request ${request.method} ${request.path} failed: ${describeFailure(error)}`;
      throw new GatewayError(this.options.errorCode, message);
    }
  }

  private async fetchJson({
    method,
    path,
    ci,
    headers,
    query,
    body,
    readsErrorBody,
  }: GatewayRequest<unknown>): Promise<unknown> {
    const { baseUrl, apiKey, timeoutMs } = this.options;
    const url = new URL(baseUrl.replace(/\/$/, '') + path);
    Object.entries(query ?? {}).forEach(([name, value]) => url.searchParams.set(name, value));
    const isForm = body instanceof URLSearchParams;
    const response = await fetch(url, {
      method,
      headers: {
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        ...(body && !isForm && { 'content-type': 'application/json' }),
        ...(ci && { 'x-customer-ci': ci }),
        ...headers,
      },
      body: isForm ? body : body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok && !readsErrorBody) {
      await response.body?.cancel();
      throw new Error(`HTTP status ${response.status}`);
    }
    return response.json();
  }
}

/** Never quotes the response, which may hold member data. */
function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) {
    return `invalid response fields ${error.issues.map((issue) => issue.path.join('.')).join(', ')}`;
  }
  return error instanceof SyntaxError ? 'response is not JSON' : String(error);
}
