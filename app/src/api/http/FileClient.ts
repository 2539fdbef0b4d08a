import { ApiError } from '../../lib/apiError';
import { concatenateBytes } from '../../lib/bytes';
import type { SessionManager } from '../../runtime/SessionManager';
import type { DeviceServices } from '../../services/deviceServices';
import type { UploadRequest } from '../../services/fileUploader';
import type { Problem } from '../types';
import { runTransfer } from './runTransfer';

const FILE_MIME_PATTERN = /^(image\/|application\/pdf)/;

export type UploadOptions = Pick<UploadRequest, 'fileUri' | 'signal' | 'onProgress'>;

interface DownloadedFile {
  mime: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Transfers file content as the signed-in member. Each `path` is relative to the API's address. */
export class FileClient {
  constructor(
    private readonly apiUrl: string,
    private readonly services: Pick<DeviceServices, 'network' | 'fileUploader'>,
    private readonly sessionManager: Pick<SessionManager, 'getSession'>,
  ) {}

  async uploadFile(path: string, { fileUri, signal: cancelSignal, onProgress }: UploadOptions): Promise<void> {
    const { status, body } = await this.sessionManager.getSession().sendAuthorized((authorization) =>
      runTransfer(
        ({ signal, restartTimeout }) =>
          this.services.fileUploader.uploadFile({
            url: this.apiUrl + path,
            fileUri,
            headers: { authorization, 'content-type': 'application/octet-stream' },
            signal,
            onProgress(sentRatio) {
              restartTimeout();
              onProgress(sentRatio);
            },
          }),
        cancelSignal,
      ),
    );
    const isStored = status === 204 || (status < 300 && parseJson(body) !== undefined);
    if (!isStored) {
      throw createResponseError(status, body);
    }
  }

  /** Keeps the content in memory only. */
  async downloadFile(path: string, cancelSignal?: AbortSignal): Promise<DownloadedFile> {
    const { status, mime, bytes } = await this.sessionManager.getSession().sendAuthorized((authorization) =>
      runTransfer(async ({ signal, restartTimeout }) => {
        const response = await this.services.network.fetch(this.apiUrl + path, {
          method: 'GET',
          headers: { authorization },
          signal,
        });
        return {
          status: response.status,
          mime: response.headers.get('content-type') ?? '',
          bytes: await readBody(response, restartTimeout),
        };
      }, cancelSignal),
    );
    if (status !== 200 || !FILE_MIME_PATTERN.test(mime)) {
      throw createResponseError(status, new TextDecoder().decode(bytes));
    }
    return { mime, bytes };
  }
}

async function readBody({ body, headers }: Response, onChunk: () => void): Promise<Uint8Array<ArrayBuffer>> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  let result = await reader?.read();
  while (result && !result.done) {
    chunks.push(result.value);
    onChunk();
    result = await reader?.read();
  }
  const bytes = concatenateBytes(chunks);
  // On Android, a response that fails before its body is read ends without an error.
  const contentLength = Number(headers.get('content-length'));
  if (!headers.has('content-encoding') && bytes.length < contentLength) {
    throw new Error(`Response body has ${bytes.length} bytes, but its content-length is ${contentLength}`);
  }
  return bytes;
}

function createResponseError(status: number, body: string): ApiError {
  const problem = parseJson(body);
  // A captive portal or a load balancer without a healthy instance answers with a page of its own.
  return isProblem(problem)
    ? new ApiError(problem.code, problem.detail, problem)
    : new ApiError('NETWORK_ERROR', `Response with status ${status} did not come from the API`);
}

function isProblem(value: unknown): value is Problem {
  return typeof value === 'object' && value !== null && 'code' in value && 'detail' in value;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
