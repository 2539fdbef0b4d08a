import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/shared/Toast';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DocumentSource, LocalFile } from '../services/documentFiles';
import { usePermissions } from './usePermissions';

export interface FilePickerOptions {
  /** The calling screen, which reopens if Android destroys the app during the pick. */
  screenUrl: string;
  maxCount: number;
  onPick: (files: LocalFile[]) => void;
}

/** Returns the function that opens a source. The camera first requests its permission. */
export function useFilePicker({ screenUrl, maxCount, onPick }: FilePickerOptions): (source: DocumentSource) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { pickerRecovery, services } = useRuntime();
  const { statuses, requestPermission } = usePermissions();

  function acceptFiles(files: LocalFile[]): void {
    const excessFiles = files.slice(maxCount);
    if (excessFiles.length > 0) {
      excessFiles.forEach(services.documentFiles.releaseFile);
      showToast(t('documents.excessFiles', { fileCount: excessFiles.length }));
    }
    if (files.length > 0) {
      onPick(files.slice(0, maxCount));
    }
  }

  async function pickFiles(source: DocumentSource): Promise<void> {
    const needsPermission = source === 'camera' && statuses?.camera !== 'notApplicable';
    if (needsPermission && (await requestPermission('camera')) === 'denied') {
      return;
    }
    acceptFiles(await pickerRecovery.trackPicker(screenUrl, () => services.documentFiles.pickFiles(source, maxCount)));
  }

  const acceptRecoveredFiles = useEffectEvent(() => acceptFiles(pickerRecovery.takeRecoveredFiles(screenUrl)));
  useEffect(() => acceptRecoveredFiles(), []);

  return (source) => void pickFiles(source).catch(() => showToast(t(`documents.pickFailed.${source}`)));
}
