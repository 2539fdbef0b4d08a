import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { type SendFile, type Upload, UploadQueue } from '../state/UploadQueue';

export interface UploadQueueState {
  queue: UploadQueue;
  uploads: Upload[];
}

/** A queue that keeps the first `sendFile` and lives as long as the calling component. */
export function useUploadQueue(sendFile: SendFile): UploadQueueState {
  const { services } = useRuntime();
  const [queue] = useState(() => new UploadQueue(services, sendFile));
  const { uploads } = useStore(queue.store);
  useEffect(() => () => queue.removeAllUploads(), [queue]);
  return { queue, uploads };
}
