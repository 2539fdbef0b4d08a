import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useImageUri, useOpenPdf } from '../../api/files';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { formatFileSize } from '../../lib/bytes';
import type { StoredFile } from '../../lib/storedFile';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';
import { IconButton } from '../shared/IconButton';
import { ModalOverlay } from '../shared/ModalOverlay';
import { QueryView } from '../shared/QueryView';
import { StatusView } from '../shared/StatusView';
import { ZoomableImage } from './ZoomableImage';

/** A full-screen preview, open for as long as it is rendered. */
export function FilePreview({ file, onClose }: { file: StoredFile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay label={file.fileName} position="center" onClose={onClose}>
      <View style={[styles.preview, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <AppText role="heading" variant="cardTitle" align="center" numberOfLines={2} style={styles.title}>
            {file.fileName}
          </AppText>
        </View>
        {file.isPdf ? <PdfPreview file={file} /> : <ImagePreview file={file} />}
      </View>
    </ModalOverlay>
  );
}

function ImagePreview({ file }: { file: StoredFile }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const query = useImageUri(file.id, file.path);
  return (
    <QueryView
      query={query}
      skeleton={
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('common.loading')}
          style={styles.spinner}
        />
      }
    >
      {(uri) => <ZoomableImage uri={uri} label={file.fileName} />}
    </QueryView>
  );
}

function PdfPreview({ file: { path, fileName, sizeBytes } }: { file: StoredFile }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const openPdf = useOpenPdf(path, fileName);
  return (
    <View style={styles.pdf}>
      <StatusView
        icon="document-text"
        tone="primary"
        title={t('documents.pdf')}
        message={sizeBytes === undefined ? undefined : formatFileSize(sizeBytes)}
      >
        <Button label={t('documents.openPdf')} isBusy={openPdf.isPending} onPress={openPdf.mutate} />
        {openPdf.error && <ErrorText message={getErrorMessage(openPdf.error)} align="center" />}
      </StatusView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flex: 1, alignSelf: 'stretch', backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.button, paddingHorizontal: spacing.xs },
  title: { flex: 1, marginRight: sizes.touchTarget },
  pdf: { flex: 1, paddingHorizontal: spacing.lg },
  spinner: { flex: 1 },
}));
