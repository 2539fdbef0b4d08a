import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type FilePickerOptions, useFilePicker } from '../../hooks/useFilePicker';
import type { DocumentSource } from '../../services/documentFiles';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import type { IconName } from '../shared/Icon';
import { CameraDeniedNotice } from './CameraDeniedNotice';

const SOURCE_ICONS: Record<DocumentSource, IconName> = { camera: 'camera', library: 'images', files: 'document' };

interface FileSourceButtonsProps extends FilePickerOptions {
  sources: DocumentSource[];
}

/** One button for each source, and what to do when the camera is denied. */
export function FileSourceButtons({ sources, ...pickerOptions }: FileSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const openSource = useFilePicker(pickerOptions);
  const isOffline = useIsOffline();
  return (
    <>
      <View style={styles.buttons}>
        {sources.map((source) => (
          <Button
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`documents.sources.${source}`)}
            variant="tonal"
            isDisabled={isOffline || pickerOptions.maxCount === 0}
            onPress={() => openSource(source)}
            style={styles.button}
          />
        ))}
      </View>
      <CameraDeniedNotice message={t('permissions.camera.alternative')} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.xs },
});
