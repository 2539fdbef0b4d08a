import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import { PrivateImage } from '../shared/PrivateImage';

const ZOOM_SCALE = 2.5;

/** Fits the image to the free space. Zoomed in, it scrolls both ways so that small print can be checked. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_SCALE : 1;
  return (
    <>
      <ScrollView
        tabIndex={Platform.select({ web: 0 })}
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <ScrollView horizontal tabIndex={Platform.select({ web: 0 })}>
          <View style={{ width: viewport.width * scale, height: viewport.height * scale }}>
            <PrivateImage
              uri={uri}
              label={label}
              contentFit="contain"
              contentPosition={isZoomed ? 'top left' : 'center'}
            />
          </View>
        </ScrollView>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={isZoomed ? t('documents.zoomOut') : t('documents.zoomIn')}
          variant="tonal"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  footer: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
