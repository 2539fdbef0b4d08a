import type { DeviceServices } from '../services/deviceServices';
import type { LocalFile } from '../services/documentFiles';
import type { AuthStore } from '../state/authStore';

/**
 * Android can destroy the app while its camera or photo picker is open, and then restarts it at Home.
 * Recording the URL of the screen that opened the picker lets that screen, and no other, receive the photo.
 */
export class PickerRecovery {
  private recoveredPick: { screenUrl: string; files: LocalFile[] } | null = null;

  constructor(
    private readonly services: Pick<DeviceServices, 'documentFiles' | 'plainStorage'>,
    private readonly authStore: AuthStore,
  ) {}

  async trackPicker(screenUrl: string, pickFiles: () => Promise<LocalFile[]>): Promise<LocalFile[]> {
    const { plainStorage } = this.services;
    const storageKey = this.getStorageKey();
    try {
      // Started together, because a browser opens its picker only directly from the member's tap.
      const [, files] = await Promise.all([plainStorage.setItem(storageKey, screenUrl), pickFiles()]);
      return files;
    } finally {
      await plainStorage.removeItem(storageKey);
    }
  }

  /** Returns the URL of the screen for which photos were recovered, or null if there are none. */
  async recoverPick(): Promise<string | null> {
    const { plainStorage, documentFiles } = this.services;
    const screenUrl = await plainStorage.getItem(this.getStorageKey());
    if (screenUrl === null) {
      return null;
    }
    await plainStorage.removeItem(this.getStorageKey());
    const files = await documentFiles.takePendingFiles();
    this.recoveredPick = { screenUrl, files };
    return files.length > 0 ? screenUrl : null;
  }

  takeRecoveredFiles(screenUrl: string): LocalFile[] {
    if (this.recoveredPick?.screenUrl !== screenUrl) {
      return [];
    }
    const { files } = this.recoveredPick;
    this.recoveredPick = null;
    return files;
  }

  private getStorageKey(): string {
    return `ondam.openPicker.${this.authStore.getState().userId}`;
  }
}
