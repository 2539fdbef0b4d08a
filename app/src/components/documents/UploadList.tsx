import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { isRetryableError } from '../../lib/apiError';
import type { Upload } from '../../state/UploadQueue';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ErrorText } from '../shared/ErrorText';
import { IconButton } from '../shared/IconButton';
import { IconTile } from '../shared/IconTile';
import { PrivateImage } from '../shared/PrivateImage';
import { ProgressBar } from '../shared/ProgressBar';

interface UploadActions {
  onRetry: (uploadId: string) => void;
  onRemove: (uploadId: string) => void;
}

/** The files that the server has not stored yet, each with its progress or the cause of its failure. */
export function UploadList({ uploads, ...actions }: UploadActions & { uploads: Upload[] }): ReactNode {
  if (uploads.length === 0) {
    return null;
  }
  return (
    <Card>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} {...actions} />
      ))}
    </Card>
  );
}

function UploadRow({ upload, onRetry, onRemove }: UploadActions & { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { id, file, isPrepared, sentRatio, error } = upload;
  const { fileName } = file;
  const percentage = Math.round(sentRatio * 100);
  return (
    <View style={styles.row}>
      {!isCompact && (
        <View style={styles.thumbnail}>
          <IconTile icon="document-text" tone={error ? 'error' : 'primary'} />
          {isPrepared && file.kind !== 'other' && <PrivateImage uri={file.uri} />}
        </View>
      )}
      <View style={styles.body}>
        <AppText variant="secondary" weight="semibold" numberOfLines={2}>
          {fileName}
        </AppText>
        {error ? (
          <ErrorText message={getErrorMessage(error)} />
        ) : (
          <ProgressBar
            value={percentage}
            maxValue={100}
            caption={isPrepared ? t('documents.uploading', { percentage }) : t('documents.waiting')}
          />
        )}
        {isRetryableError(error) && (
          <Button
            label={t('common.retry')}
            accessibilityLabel={t('documents.retry', { fileName })}
            variant="tonal"
            size="small"
            onPress={() => onRetry(id)}
            style={styles.retryButton}
          />
        )}
      </View>
      <IconButton icon="close" label={t('documents.remove', { fileName })} onPress={() => onRemove(id)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.md,
    paddingVertical: spacing.md,
  },
  thumbnail: {
    overflow: 'hidden',
    marginRight: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  body: { flex: 1 },
  retryButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
