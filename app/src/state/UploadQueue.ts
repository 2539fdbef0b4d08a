import { createStore } from 'zustand';
import type { UploadOptions } from '../api/http/FileClient';
import { ApiError } from '../lib/apiError';
import { MAX_FILE_SIZE_BYTES } from '../lib/storedFile';
import type { DeviceServices } from '../services/deviceServices';
import type { LocalFile } from '../services/documentFiles';

export interface Upload {
  /** Stays the same across retries, so the server stores the file once. */
  id: string;
  file: LocalFile;
  /** Whether `file` is the converted file. */
  isPrepared: boolean;
  sentRatio: number;
  /** Null while the upload waits or runs. */
  error: unknown;
}

export type SendFile = (upload: UploadOptions & { uploadId: string; fileName: string }) => Promise<void>;

/**
 * Converts and sends files one at a time, which keeps their order and holds one decoded photo in memory.
 * An upload leaves the queue when the server has stored it.
 */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  private activeUpload: { id: string; controller: AbortController } | null = null;

  constructor(
    private readonly services: Pick<DeviceServices, 'crypto' | 'documentFiles'>,
    private readonly sendFile: SendFile,
  ) {}

  addFiles(files: LocalFile[]): void {
    const newUploads = files.map((file) => ({
      id: this.services.crypto.generateUuid(),
      file,
      isPrepared: false,
      sentRatio: 0,
      error: null,
    }));
    this.store.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
    this.startNextUpload();
  }

  retryUpload(id: string): void {
    this.updateUpload(id, { error: null, sentRatio: 0 });
    this.startNextUpload();
  }

  removeUpload(id: string): void {
    const { uploads } = this.store.getState();
    const removedUpload = uploads.find((upload) => upload.id === id);
    if (!removedUpload) {
      return;
    }
    if (this.activeUpload?.id === id) {
      this.activeUpload.controller.abort();
    }
    this.store.setState({ uploads: uploads.filter((upload) => upload !== removedUpload) });
    this.services.documentFiles.releaseFile(removedUpload.file);
  }

  removeAllUploads(): void {
    this.store.getState().uploads.forEach(({ id }) => this.removeUpload(id));
  }

  private startNextUpload(): void {
    const upload = this.store.getState().uploads.find(({ error }) => error === null);
    if (this.activeUpload || !upload) {
      return;
    }
    const controller = new AbortController();
    this.activeUpload = { id: upload.id, controller };
    void this.runUpload(upload, controller.signal)
      .then(() => this.removeUpload(upload.id))
      .catch((error: unknown) => this.updateUpload(upload.id, { error }))
      .finally(() => {
        this.activeUpload = null;
        this.startNextUpload();
      });
  }

  private async runUpload({ id, file: pickedFile, isPrepared }: Upload, signal: AbortSignal): Promise<void> {
    const { documentFiles } = this.services;
    const file = isPrepared ? pickedFile : await documentFiles.prepareFile(pickedFile);
    if (signal.aborted) {
      documentFiles.releaseFile(file);
      return;
    }
    this.updateUpload(id, { file, isPrepared: true });

    // The server closes the connection on an oversized body, which would read as a network error.
    const sizeBytes = await documentFiles.measureFile(file);
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new ApiError('FILE_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`);
    }
    await this.sendFile({
      uploadId: id,
      fileName: file.fileName,
      fileUri: file.uri,
      signal,
      onProgress: (sentRatio) => this.updateUpload(id, { sentRatio }),
    });
  }

  private updateUpload(id: string, changes: Partial<Upload>): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }
}
