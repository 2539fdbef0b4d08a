import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { type ApiClient, createApiClient } from '../api/http/apiClient';
import { FileClient } from '../api/http/FileClient';
import { createTransport } from '../api/http/transport';
import { createQueryClient } from '../api/queryClient';
import { createI18n } from '../i18n/createI18n';
import type { DeviceServices } from '../services/deviceServices';
import { type AuthStore, createAuthStore } from '../state/authStore';
import { type ConnectionStore, createConnectionStore } from '../state/connectionStore';
import { createDailyLiteratureStore, type DailyLiteratureStore } from '../state/dailyLiteratureStore';
import { createDeletionStore, type DeletionStore } from '../state/deletionStore';
import { createDueRemindersStore, type DueRemindersStore } from '../state/dueRemindersStore';
import { createIdleStore, type IdleStore } from '../state/idleStore';
import { createLaunchStore, type LaunchStore } from '../state/launchStore';
import { createPreferencesStore, type PreferencesStore } from '../state/preferencesStore';
import { CertificateStorage } from './CertificateStorage';
import { CredentialStorage } from './CredentialStorage';
import { DailyLiteratureScheduler } from './DailyLiteratureScheduler';
import { DeletionTracker } from './DeletionTracker';
import { DueReminderScheduler } from './DueReminderScheduler';
import { IdempotencyKeys } from './IdempotencyKeys';
import { IdleMonitor } from './IdleMonitor';
import { OfflineCache } from './OfflineCache';
import { PickerRecovery } from './PickerRecovery';
import { PublicCache } from './PublicCache';
import { runLaunchCheck } from './runLaunchCheck';
import { SessionManager } from './SessionManager';

interface RuntimeOptions {
  apiUrl: string;
  /** Where the web app is, if not at the root of the API's server. */
  webUrl?: string;
  services: DeviceServices;
}

/** The objects that live as long as the app process. */
export interface Runtime {
  apiUrl: string;
  /** The base of shared links, without a trailing slash. */
  webUrl: string;
  services: DeviceServices;
  /** Calls public routes. */
  publicApi: ApiClient;
  /** Calls routes as the signed-in member. */
  memberApi: ApiClient;
  /** Uploads and downloads files as the signed-in member. */
  memberFiles: FileClient;
  queryClient: QueryClient;
  credentials: CredentialStorage;
  sessionManager: SessionManager;
  idempotencyKeys: IdempotencyKeys;
  certificateStorage: CertificateStorage;
  pickerRecovery: PickerRecovery;
  deletionTracker: DeletionTracker;
  deletionStore: DeletionStore;
  dailyLiteratureScheduler: DailyLiteratureScheduler;
  dailyLiteratureStore: DailyLiteratureStore;
  dueReminderScheduler: DueReminderScheduler;
  dueRemindersStore: DueRemindersStore;
  /** Null where the device has no idle sign-out. */
  idleMonitor: IdleMonitor | null;
  idleStore: IdleStore;
  launchStore: LaunchStore;
  authStore: AuthStore;
  connectionStore: ConnectionStore;
  preferencesStore: PreferencesStore;
  i18n: i18n;
  /** Resolves when the stored state is loaded. */
  restoration: Promise<void>;
}

export function createRuntime({ apiUrl, webUrl = apiUrl.replace(/\/api$/, ''), services }: RuntimeOptions): Runtime {
  services.crashReporter.start();
  services.screenCapture.hideAppSwitcherPreview();

  const launchStore = createLaunchStore();
  const authStore = createAuthStore();
  const idleStore = createIdleStore();
  const connectionStore = createConnectionStore();
  const preferencesStore = createPreferencesStore(services.plainStorage);
  const deletionStore = createDeletionStore(services.plainStorage);
  const dailyLiteratureStore = createDailyLiteratureStore(services.plainStorage);
  const dueRemindersStore = createDueRemindersStore(services.plainStorage);
  const i18n = createI18n(preferencesStore, services.deviceInfo);
  const queryClient = createQueryClient();

  const transport = createTransport(services.network, (isApiReachable) => connectionStore.setState({ isApiReachable }));
  const publicApi = createApiClient(apiUrl, transport);
  const memberApi = createApiClient(apiUrl, (request) => sessionManager.getSession().sendRequest(request));
  const credentials = new CredentialStorage(services);
  const offlineCache = new OfflineCache(services, queryClient);
  const certificateStorage = new CertificateStorage(services.secureStorage);
  const deletionTracker = new DeletionTracker({
    services,
    queryClient,
    credentials,
    offlineCache,
    certificateStorage,
    preferencesStore,
    deletionStore,
    dueRemindersStore,
  });
  const sessionManager = new SessionManager({
    transport,
    memberApi,
    publicApi,
    credentials,
    offlineCache,
    deletionTracker,
    queryClient,
    authStore,
  });

  const { userActivity } = services;
  const idleMonitor =
    userActivity && new IdleMonitor({ userActivity, memberApi, sessionManager, authStore, idleStore });

  services.pdfViewer.deleteCopy();
  authStore.subscribe((state, previousState) => {
    const hasSignedOut = previousState.userId !== null && state.userId === null;
    if (hasSignedOut) {
      services.pdfViewer.deleteCopy();
    }
  });

  async function restoreState(): Promise<void> {
    await Promise.all([
      preferencesStore.persist.rehydrate(),
      deletionStore.persist.rehydrate(),
      dailyLiteratureStore.persist.rehydrate(),
      dueRemindersStore.persist.rehydrate(),
      new PublicCache(services, queryClient).openCache(),
      sessionManager.restoreSession(),
      runLaunchCheck({ services, publicApi, credentials, launchStore }),
    ]);
    idleMonitor?.start();
    authStore.setState({ isRestored: true });
  }

  return {
    apiUrl,
    webUrl,
    services,
    publicApi,
    memberApi,
    memberFiles: new FileClient(apiUrl, services, sessionManager),
    queryClient,
    credentials,
    sessionManager,
    idempotencyKeys: new IdempotencyKeys(services),
    certificateStorage,
    pickerRecovery: new PickerRecovery(services, authStore),
    deletionTracker,
    deletionStore,
    idleMonitor,
    idleStore,
    launchStore,
    authStore,
    connectionStore,
    preferencesStore,
    dailyLiteratureScheduler: new DailyLiteratureScheduler({
      services,
      publicApi,
      memberApi,
      credentials,
      authStore,
      dailyLiteratureStore,
      i18n,
    }),
    dailyLiteratureStore,
    dueReminderScheduler: new DueReminderScheduler({ services, i18n }),
    dueRemindersStore,
    i18n,
    restoration: restoreState(),
  };
}
