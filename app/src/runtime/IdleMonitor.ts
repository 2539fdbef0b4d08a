import { focusManager } from '@tanstack/react-query';
import type { ApiClient } from '../api/http/apiClient';
import type { UserActivityService } from '../services/userActivity';
import type { AuthStore } from '../state/authStore';
import type { IdleStore } from '../state/idleStore';
import type { SessionManager } from './SessionManager';

export const IDLE_TIMEOUT_MINUTES = 10;
const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
const WARNING_DURATION_MS = 60_000;
const CHECK_INTERVAL_MS = 1000;
const KEEP_ALIVE_INTERVAL_MS = 5 * 60_000;

interface IdleDependencies {
  userActivity: UserActivityService;
  memberApi: ApiClient;
  sessionManager: SessionManager;
  authStore: AuthStore;
  idleStore: IdleStore;
}

/** Signs a member out after a time without input in any tab. It compares timestamps, because timers pause in sleep. */
export class IdleMonitor {
  /** A launch counts as one: its first member request refreshes the token. */
  private lastKeepAliveTime = Date.now();

  constructor(private readonly dependencies: IdleDependencies) {}

  /** Call it after the session is restored and before the first screen, which then shows no timed-out member. */
  start(): void {
    const { userActivity, authStore, idleStore } = this.dependencies;
    this.extendSession();

    authStore.subscribe((state, previousState) => {
      if (state.signInCount !== previousState.signInCount) {
        idleStore.setState({ hasTimedOut: false });
        this.lastKeepAliveTime = Date.now();
        this.recordActivity();
      }
    });
    userActivity.watchInput(() => this.handleInput());
    focusManager.subscribe(() => this.checkTimeout());
    setInterval(() => this.checkTimeout(), CHECK_INTERVAL_MS);
  }

  /** Restarts the idle time, unless it has already run out. */
  extendSession(): void {
    this.checkTimeout();
    if (this.isSignedIn()) {
      this.recordActivity();
      this.sendKeepAlive();
    }
  }

  /** Reading and typing send no request, and the server ends a browser's session that stops refreshing its token. */
  private sendKeepAlive(): void {
    if (Math.abs(Date.now() - this.lastKeepAliveTime) >= KEEP_ALIVE_INTERVAL_MS) {
      this.lastKeepAliveTime = Date.now();
      this.dependencies.memberApi.GET('/me').catch(() => undefined);
    }
  }

  private handleInput(): void {
    // The warning needs an answer: it would otherwise close under a pointer that is on its way to a button.
    const isWarning = this.dependencies.idleStore.getState().warningSeconds !== null;
    // A moving pointer reports many times a second. The time is negative after the clock was set back.
    const isRecorded = Math.abs(this.getIdleTimeMs()) < CHECK_INTERVAL_MS;
    if (!isWarning && !isRecorded) {
      this.extendSession();
    }
  }

  private checkTimeout(): void {
    const { sessionManager, idleStore } = this.dependencies;
    const remainingMs = this.isSignedIn() ? IDLE_TIMEOUT_MS - this.getIdleTimeMs() : Infinity;
    if (remainingMs <= 0) {
      idleStore.setState({ warningSeconds: null, hasTimedOut: true });
      // A failure keeps the cookie marked, and `useConnectionRecovery` tries again.
      sessionManager.signOutImmediately().catch(() => undefined);
    } else {
      idleStore.setState({ warningSeconds: remainingMs <= WARNING_DURATION_MS ? Math.ceil(remainingMs / 1000) : null });
    }
  }

  private recordActivity(): void {
    this.dependencies.userActivity.saveLastActivityTime(Date.now());
    this.dependencies.idleStore.setState({ warningSeconds: null });
  }

  private getIdleTimeMs(): number {
    const now = Date.now();
    return now - (this.dependencies.userActivity.readLastActivityTime() ?? now);
  }

  private isSignedIn(): boolean {
    return this.dependencies.authStore.getState().userId !== null;
  }
}
