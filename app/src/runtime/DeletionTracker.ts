import { isMemberQuery } from '../api/queryClient';
import type { DeletionRequest } from '../api/types';
import type { Runtime } from './createRuntime';
import type { OfflineCache } from './OfflineCache';

export const DELETION_REQUESTS_KEY = ['deletionRequests'];

type TrackerDependencies = Pick<
  Runtime,
  | 'services'
  | 'queryClient'
  | 'credentials'
  | 'certificateStorage'
  | 'preferencesStore'
  | 'deletionStore'
  | 'dueRemindersStore'
> & { offlineCache: OfflineCache };

/** Repeats on this device what a deletion request does on the server. */
export class DeletionTracker {
  constructor(private readonly dependencies: TrackerDependencies) {}

  /** Clears the caches when `request` is new, and again when its data has been deleted. */
  async trackRequest(request: DeletionRequest): Promise<void> {
    const { deletionStore } = this.dependencies;
    const { trackedRequest } = deletionStore.getState();
    const isTracked = request.id === trackedRequest?.id;
    if (request.state === 'done' && !isTracked) {
      return;
    }

    // A closure stays tracked until the server refuses the session.
    const isFinished = request.state === 'done' && !request.closesAccount;
    void deletionStore.setState({ trackedRequest: isFinished ? null : request });
    if (!isTracked || request.dataDeletedAt !== trackedRequest.dataDeletedAt) {
      await this.clearCaches();
    }
  }

  stopTracking(): void {
    const { deletionStore } = this.dependencies;
    if (deletionStore.getState().trackedRequest) {
      void deletionStore.setState({ trackedRequest: null });
    }
  }

  /** Erases what a sign-out keeps for the next sign-in. */
  async eraseCredentials(userId: string): Promise<void> {
    const { services, credentials, certificateStorage, preferencesStore, dueRemindersStore } = this.dependencies;
    await Promise.allSettled([
      preferencesStore.setState({ lastSignInMethod: null, isBiometricsEnabled: false }),
      dueRemindersStore.setState({ enabledUserId: null }),
      credentials.eraseDeviceRegistration(),
      credentials.eraseDeviceToken(),
      credentials.eraseOtp(userId),
      certificateStorage.eraseCertificate(),
      services.biometrics.eraseKey(),
    ]);
  }

  /** A member's images exist only in the query cache. */
  private async clearCaches(): Promise<void> {
    const { services, queryClient, offlineCache } = this.dependencies;
    services.pdfViewer.deleteCopy();
    void queryClient.resetQueries({
      predicate: (query) => isMemberQuery(query) && query.queryKey[0] !== DELETION_REQUESTS_KEY[0],
    });
    await offlineCache.eraseEntries();
  }
}
