import { focusManager } from '@tanstack/react-query';
import type { UserActivityService } from '../services/userActivity';
import type { AuthStore } from '../state/authStore';
import type { IdleStore } from '../state/idleStore';
import type { SessionManager } from './SessionManager';

export const IDLE_TIMEOUT_MINUTES = 10;
const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
const WARNING_DURATION_MS = 60_000;
const CHECK_INTERVAL_MS = 1000;

interface IdleDependencies {
  userActivity: UserActivityService;
  sessionManager: SessionManager;
  authStore: AuthStore;
  idleStore: IdleStore;
}

/** Signs a member out after a time without input in any tab. It compares timestamps, because timers pause in sleep. */
export class IdleMonitor {
  constructor(private readonly dependencies: IdleDependencies) {}

  /** Call it after the session is restored and before the first screen, which then shows no timed-out member. */
  start(): void {
    const { userActivity, authStore, idleStore } = this.dependencies;
    this.extendSession();

    authStore.subscribe((state, previousState) => {
      if (state.signInCount !== previousState.signInCount) {
        idleStore.setState({ hasTimedOut: false });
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
