import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImageUri } from '../../api/files';
import type { StoredFile } from '../../lib/storedFile';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { PrivateImage } from '../shared/PrivateImage';
import { Touchable } from '../shared/Touchable';
import { FilePreview } from './FilePreview';

/** Fills a FileTile, and opens the file's preview. */
export function FileThumbnail({ file }: { file: StoredFile }): ReactNode {
  const { t } = useTranslation();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { fileName, thumbnailPath } = file;
  return (
    <>
      <Touchable
        aria-label={t('documents.preview', { fileName })}
        onPress={() => setIsPreviewOpen(true)}
        style={styles.thumbnail}
      >
        {thumbnailPath === null ? (
          <FileLabel icon="document-text" fileName={fileName} />
        ) : (
          <ImageThumbnail file={file} path={thumbnailPath} />
        )}
      </Touchable>
      {isPreviewOpen && <FilePreview file={file} onClose={() => setIsPreviewOpen(false)} />}
    </>
  );
}

function ImageThumbnail({ file, path }: { file: StoredFile; path: string }): ReactNode {
  const { data: uri } = useImageUri(file.id, path);
  return uri ? (
    <View style={styles.image}>
      <PrivateImage uri={uri} contentFit="contain" />
    </View>
  ) : (
    <FileLabel icon="image" fileName={file.fileName} />
  );
}

function FileLabel({ icon, fileName }: { icon: IconName; fileName: string }): ReactNode {
  return (
    <>
      <Icon name={icon} size={32} color="primary" />
      <AppText variant="tab" color="onSurfaceVariant" align="center" numberOfLines={2}>
        {fileName}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
  image: { flex: 1, alignSelf: 'stretch' },
});
