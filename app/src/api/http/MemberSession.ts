import { ApiError, hasErrorCode } from '../../lib/apiError';
import type { StoredSession } from '../../runtime/CredentialStorage';
import type { Tokens } from '../types';
import type { HttpRequest, HttpResponse, Transport } from './transport';

type ResponseStatus = Pick<HttpResponse, 'status'>;

/** Sends one request with `authorization` as its Authorization header. */
type AuthorizedSender<Result> = (authorization: string) => Promise<Result>;

export type RefusalReason = 'expired' | 'accountClosed';

interface SessionCallbacks {
  transport: Transport;
  requestTokens: (refreshToken: string | undefined) => Promise<Tokens>;
  onRefreshed: (tokens: Tokens) => Promise<void>;
  onRefused: (reason: RefusalReason) => Promise<void>;
}

/** Authenticates the requests of one sign-in. After `close`, none of its responses reaches a caller. */
export class MemberSession {
  private pendingRefresh: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private tokens: StoredSession,
    private readonly callbacks: SessionCallbacks,
  ) {}

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.sendAuthorized((authorization) =>
      this.callbacks.transport({ ...request, headers: { ...request.headers, authorization } }),
    );
  }

  /** Calls `send`, and once more with refreshed tokens if the server refuses the access token. */
  async sendAuthorized<Result extends ResponseStatus>(send: AuthorizedSender<Result>): Promise<Result> {
    const { accessToken } = this.tokens;
    // A browser has no access token after a reload.
    const response = accessToken ? await this.sendWithToken(send) : null;
    if (response && response.status !== 401) {
      return response;
    }

    if (this.tokens.accessToken === accessToken) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = null));
      await this.pendingRefresh;
    }
    const retriedResponse = await this.sendWithToken(send);
    return retriedResponse.status === 401 ? this.refuseSession('expired') : retriedResponse;
  }

  close(): void {
    this.isClosed = true;
  }

  private async sendWithToken<Result>(send: AuthorizedSender<Result>): Promise<Result> {
    const response = await send(`Bearer ${this.tokens.accessToken}`);
    this.assertOpen();
    return response;
  }

  private async refreshTokens(): Promise<void> {
    const tokens = await this.callbacks.requestTokens(this.tokens.refreshToken).catch((error: unknown) => {
      if (hasErrorCode(error, 'TOKEN_INVALID')) {
        return this.refuseSession('expired');
      }
      if (hasErrorCode(error, 'ACCOUNT_CLOSED')) {
        return this.refuseSession('accountClosed');
      }
      throw error;
    });
    this.assertOpen();
    // The user id differs when another browser tab has replaced the cookie with another member's.
    if (tokens.userId !== this.tokens.userId) {
      return this.refuseSession('expired');
    }
    this.tokens = tokens;
    await this.callbacks.onRefreshed(tokens);
  }

  private async refuseSession(reason: RefusalReason): Promise<never> {
    this.assertOpen();
    await this.callbacks.onRefused(reason);
    throw new ApiError('SESSION_ENDED', 'The server no longer accepts this sign-in');
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new ApiError('SESSION_ENDED', 'The sign-in ended before the response arrived');
    }
  }
}
