import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, readData } from '../api/http/apiClient';
import { MemberSession, type RefusalReason } from '../api/http/MemberSession';
import type { Transport } from '../api/http/transport';
import { isMemberQuery } from '../api/queryClient';
import type { Tokens } from '../api/types';
import { ApiError } from '../lib/apiError';
import type { AuthStore } from '../state/authStore';
import type { CredentialStorage, StoredSession } from './CredentialStorage';
import type { DeletionTracker } from './DeletionTracker';
import type { OfflineCache } from './OfflineCache';

interface SessionDependencies {
  transport: Transport;
  publicApi: ApiClient;
  memberApi: ApiClient;
  credentials: CredentialStorage;
  offlineCache: OfflineCache;
  deletionTracker: DeletionTracker;
  queryClient: QueryClient;
  authStore: AuthStore;
}

/** Starts and ends sign-ins, and keeps the tokens, caches and auth store in step with them. */
export class SessionManager {
  private session: MemberSession | null = null;

  constructor(private readonly dependencies: SessionDependencies) {}

  async restoreSession(): Promise<void> {
    const { credentials, authStore } = this.dependencies;
    const [storedSession, isDeviceRegistered] = await Promise.all([
      credentials.readSession(),
      credentials.readIsDeviceRegistered(),
    ]);
    if (storedSession) {
      await this.openSession(storedSession);
    }
    authStore.setState({ userId: storedSession?.userId ?? null, isDeviceRegistered });
  }

  async startSession(tokens: Tokens): Promise<void> {
    const { credentials, authStore, queryClient } = this.dependencies;
    if (authStore.getState().userId !== tokens.userId) {
      await this.endSession();
    }
    this.session?.close();
    await credentials.saveTokens(tokens);
    await this.openSession(tokens);
    // A PIN reset during a session changes the member's methods and security devices.
    void queryClient.invalidateQueries();
    authStore.setState(({ signInCount, isDeviceRegistered }) => ({
      userId: tokens.userId,
      isDeviceRegistered: isDeviceRegistered || tokens.hasNewDeviceToken,
      hasSessionExpired: false,
      isAccountClosed: false,
      signInCount: signInCount + 1,
    }));
  }

  /** Signs out on this device even when the server cannot be told. */
  async signOut(): Promise<void> {
    const { memberApi, credentials } = this.dependencies;
    await readData(memberApi.POST('/auth/sign-out')).catch(() => credentials.markCookieForRevocation());
    await this.endSession();
  }

  /** Removes the member's data before it contacts the server, so that a slow connection leaves none on screen. */
  async signOutImmediately(): Promise<void> {
    await Promise.all([this.endSession(), this.dependencies.credentials.markCookieForRevocation()]);
    await this.revokeMarkedCookie();
  }

  /** Completes a browser's offline sign-out: only the server can clear its HttpOnly cookie. */
  async revokeMarkedCookie(): Promise<void> {
    const { publicApi, credentials } = this.dependencies;
    if (!(await credentials.readIsCookieMarked())) {
      return;
    }
    const { data: tokens, error } = await publicApi.POST('/auth/refresh', { body: {} });
    if (tokens) {
      await readData(publicApi.POST('/auth/sign-out', { headers: { authorization: `Bearer ${tokens.accessToken}` } }));
    }
    if (tokens || error.status === 401) {
      await credentials.unmarkCookie();
    }
  }

  /** Removes the member's tokens and data from this device. */
  async endSession(): Promise<void> {
    const { credentials, offlineCache, deletionTracker, queryClient, authStore } = this.dependencies;
    this.session?.close();
    this.session = null;
    deletionTracker.stopTracking();
    authStore.setState({ userId: null });
    queryClient.removeQueries({ predicate: isMemberQuery });
    queryClient.getMutationCache().clear();
    await Promise.all([offlineCache.eraseCache(), credentials.eraseSession()]);
  }

  async forgetDevice(): Promise<void> {
    this.dependencies.authStore.setState({ isDeviceRegistered: false });
    await this.dependencies.credentials.eraseDeviceRegistration();
  }

  getSession(): MemberSession {
    if (!this.session) {
      throw new ApiError('SESSION_ENDED', 'No member is signed in');
    }
    return this.session;
  }

  private async openSession(tokens: StoredSession): Promise<void> {
    const { transport, publicApi, credentials, offlineCache } = this.dependencies;
    this.session = new MemberSession(tokens, {
      transport,
      requestTokens: (refreshToken) => readData(publicApi.POST('/auth/refresh', { body: { refreshToken } })),
      onRefreshed: (newTokens) => credentials.saveTokens(newTokens),
      onRefused: (reason) => this.endRefusedSession(tokens.userId, reason),
    });
    await offlineCache.openCache(tokens.userId);
  }

  private async endRefusedSession(userId: string, reason: RefusalReason): Promise<void> {
    const { deletionTracker, authStore } = this.dependencies;
    if (reason === 'accountClosed') {
      authStore.setState({ isAccountClosed: true, isDeviceRegistered: false });
      await Promise.all([this.endSession(), deletionTracker.eraseCredentials(userId)]);
    } else {
      authStore.setState({ hasSessionExpired: true });
      await this.endSession();
    }
  }
}
