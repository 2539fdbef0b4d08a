import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAssetApi } from '../../api/assets';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { UploadQueueState } from '../../hooks/useUploadQueue';
import type { DocumentSource } from '../../services/documentFiles';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { CameraDeniedNotice } from '../documents/CameraDeniedNotice';
import { UploadList } from '../documents/UploadList';
import { Button } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';
import { Sheet } from '../shared/Sheet';
import { useToast } from '../shared/Toast';
import { ProfilePhoto } from './ProfilePhoto';

const PREVIEW_SIZE = 112;

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'images' },
] as const;

interface ProfilePhotoSheetProps {
  photoId: string | null;
  uploadQueue: UploadQueueState;
  onOpenSource: (source: DocumentSource) => void;
  onClose: () => void;
}

export function ProfilePhotoSheet({
  photoId,
  uploadQueue: { queue, uploads },
  onOpenSource,
  onClose,
}: ProfilePhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { deletePhoto } = useAssetApi();
  const removal = useMutation({
    mutationFn: deletePhoto,
    onSuccess() {
      onClose();
      showToast(t('assets.photo.removed'));
    },
  });

  return (
    <Sheet title={t('assets.photo.title')} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.preview}>
          <ProfilePhoto photoId={photoId} size={PREVIEW_SIZE} />
        </View>
        <OfflineNotice />
        <UploadList
          uploads={uploads}
          onRetry={(id) => queue.retryUpload(id)}
          onRemove={(id) => queue.removeUpload(id)}
        />
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            icon={icon}
            label={t(`assets.photo.${source}`)}
            variant="tonal"
            isDisabled={isOffline}
            onPress={() => onOpenSource(source)}
          />
        ))}
        {removal.error && <ErrorText message={getErrorMessage(removal.error)} align="center" />}
        {photoId !== null && (
          <Button
            label={t('assets.photo.remove')}
            variant="text"
            size="small"
            isDisabled={isOffline}
            isBusy={removal.isPending}
            onPress={removal.mutate}
          />
        )}
        <CameraDeniedNotice message={t('assets.photo.cameraAlternative')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  preview: { alignItems: 'center', paddingBottom: spacing.md },
});
