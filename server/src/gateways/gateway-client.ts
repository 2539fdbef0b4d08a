import { z } from 'zod';
import { DomainError } from '../common/errors/domain-error.js';
import type { ErrorCode } from '../common/errors/error-code.js';

/** The external system gave no valid response. It may still have processed the request. */
export class GatewayError extends DomainError {}

interface GatewayOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs: number;
  errorCode: ErrorCode;
}

interface GatewayRequest<ResponseBody> {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  /** The customer whom the request concerns. A header keeps it out of access logs. */
  ci?: string;
  body?: object;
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

  private async fetchJson({ method, path, ci, body }: GatewayRequest<unknown>): Promise<unknown> {
    const { baseUrl, apiKey, timeoutMs } = this.options;
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        authorization: `Bearer ${apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
        ...(ci && { 'x-customer-ci': ci }),
      },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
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
