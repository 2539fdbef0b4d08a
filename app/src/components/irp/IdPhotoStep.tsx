import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIrpDraftApi } from '../../api/irp';
import type { IrpApplication } from '../../api/types';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import type { UploadQueueState } from '../../hooks/useUploadQueue';
import { getIdPhotoFile } from '../../lib/irp';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { LocalFile } from '../../services/documentFiles';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { FileSourceButtons } from '../documents/FileSourceButtons';
import { FileThumbnail } from '../documents/FileThumbnail';
import { FileTile } from '../documents/FileTile';
import { UploadList } from '../documents/UploadList';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';
import { useToast } from '../shared/Toast';
import { IrpDetailsCard } from './IrpDetailsCard';

interface IdPhotoStepProps {
  header: StepHeader;
  draft: IrpApplication;
  uploadQueue: UploadQueueState;
  onExit: () => void;
}

/** The last step. The draft is already saved, so the member can leave and add the photo later. */
export function IdPhotoStep({ header, draft, uploadQueue: { queue, uploads }, onExit }: IdPhotoStepProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { haptics } = useRuntime().services;
  const { submitDraft } = useIrpDraftApi();
  const isOffline = useIsOffline();
  const photo = getIdPhotoFile(draft, t('irp.fields.idPhoto'));
  const hasUploads = uploads.length > 0;
  useCaptureBlock();

  function replacePhoto(files: LocalFile[]): void {
    queue.removeAllUploads();
    queue.addFiles(files);
  }

  function exitWithDraft(): void {
    if (hasUploads) {
      showToast(t('documents.unfinished'));
    } else {
      showToast(t('common.draft.saved'));
      onExit();
    }
  }

  return (
    <StepScreen
      header={{ ...header, action: { label: t('common.draft.save'), onPress: exitWithDraft } }}
      question={t('irp.photo.question')}
      description={t('irp.photo.description')}
      footer={
        <SubmitButton
          label={t('irp.submit')}
          isDisabled={!photo || hasUploads || isOffline}
          onSubmit={() => submitDraft(draft.id).then(haptics.signalSuccess)}
        />
      }
    >
      <OfflineNotice />
      <FileTile fileName={t('irp.fields.idPhoto')} shape="card">
        {photo ? (
          <FileThumbnail file={photo} />
        ) : (
          <View style={styles.guide}>
            <Icon name="id-card-outline" size={56} color="primary" />
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t('irp.photo.guide')}
            </AppText>
          </View>
        )}
      </FileTile>
      <UploadList uploads={uploads} onRetry={(id) => queue.retryUpload(id)} onRemove={(id) => queue.removeUpload(id)} />
      <FileSourceButtons sources={['camera', 'library']} screenUrl="/irp/apply" maxCount={1} onPick={replacePhoto} />
      <IrpDetailsCard application={draft} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
});
