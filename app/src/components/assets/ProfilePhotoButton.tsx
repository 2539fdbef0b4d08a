import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAssetApi } from '../../api/assets';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import type { LocalFile } from '../../services/documentFiles';
import { sizes, spacing } from '../../theme/tokens';
import { useToast } from '../shared/Toast';
import { Touchable } from '../shared/Touchable';
import { ProfilePhoto } from './ProfilePhoto';
import { ProfilePhotoSheet } from './ProfilePhotoSheet';

/** Holds the picker outside the sheet, so that a photo recovered after an Android restart reaches it. */
export function ProfilePhotoButton({ photoId }: { photoId: string | null }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { uploadPhoto } = useAssetApi();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uploadQueue = useUploadQueue(async (upload) => {
    await uploadPhoto(upload);
    setIsSheetOpen(false);
    showToast(t('assets.photo.saved'));
  });

  function replacePhoto(files: LocalFile[]): void {
    setIsSheetOpen(true);
    uploadQueue.queue.removeAllUploads();
    uploadQueue.queue.addFiles(files);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    uploadQueue.queue.removeAllUploads();
  }

  const openSource = useFilePicker({ screenUrl: '/asset-hub', maxCount: 1, onPick: replacePhoto });
  return (
    <>
      <Touchable
        aria-label={photoId === null ? t('assets.photo.add') : t('assets.photo.change')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <ProfilePhoto photoId={photoId} size={sizes.touchTarget} />
      </Touchable>
      {isSheetOpen && (
        <ProfilePhotoSheet photoId={photoId} uploadQueue={uploadQueue} onOpenSource={openSource} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.sm, marginRight: -spacing.xs },
});
