import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useImageUri } from '../../api/files';
import type { StoredFile } from '../../lib/storedFile';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { PrivateImage } from '../shared/PrivateImage';
import { Touchable } from '../shared/Touchable';
import { FilePreview } from './FilePreview';

/** Fills a FileTile, and opens the file's preview. */
export function FileThumbnail({ file }: { file: StoredFile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('documents.preview', { fileName: file.fileName })}
        onPress={() => setIsPreviewOpen(true)}
        style={styles.thumbnail}
      >
        <ThumbnailContent file={file} />
      </Touchable>
      {isPreviewOpen && <FilePreview file={file} onClose={() => setIsPreviewOpen(false)} />}
    </>
  );
}

/** Shows an icon and the file name while the thumbnail loads, and when it fails to. */
function ThumbnailContent({ file: { id, fileName, thumbnailPath, isPdf } }: { file: StoredFile }): ReactNode {
  const styles = useStyles();
  const { data: uri } = useImageUri(id, thumbnailPath);
  if (!uri) {
    return (
      <>
        <Icon name={isPdf ? 'document-text' : 'image'} size={32} color="primary" />
        <AppText variant="tab" color="onSurfaceVariant" align="center" numberOfLines={2}>
          {fileName}
        </AppText>
      </>
    );
  }
  return (
    <>
      <View style={styles.image}>
        <PrivateImage uri={uri} contentFit="contain" />
      </View>
      {isPdf && (
        <View style={styles.pdfName}>
          <AppText variant="tab" color="surface" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
  image: { flex: 1, alignSelf: 'stretch' },
  pdfName: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
}));
