import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { CultureItem } from '../../api/types';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsOffline } from '../../state/connectionStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { CoverArtwork } from './CoverArtwork';

interface CultureCoverProps {
  /** Without it, the cover is a placeholder. */
  item?: CultureItem;
  variant: 'thumbnail' | 'full' | 'wide';
}

export function CultureCover({ item, variant }: CultureCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, variant === 'wide' && styles.wideCover]}>
      {item && <CoverImage item={item} isThumbnail={variant === 'thumbnail'} />}
    </View>
  );
}

/** Falls back from the full image to the thumbnail, which the grid may have cached, and then to artwork. */
function CoverImage({ item, isThumbnail }: { item: CultureItem; isThumbnail: boolean }): ReactNode {
  const styles = useStyles();
  const { apiUrl } = useRuntime();
  const isOffline = useIsOffline();
  const [failures, setFailures] = useState<{ url: string; wasOffline: boolean }[]>([]);

  const fullUrl = `${apiUrl}${item.imageUrl}`;
  const thumbnailUrl = `${fullUrl}?variant=thumbnail`;
  // An image that failed offline is requested again after reconnection.
  const failedUrls = failures.filter(({ wasOffline }) => isOffline || !wasOffline).map(({ url }) => url);
  const url = (isThumbnail ? [thumbnailUrl] : [fullUrl, thumbnailUrl]).find((option) => !failedUrls.includes(option));

  if (item.imageUrl === null || url === undefined) {
    return <CoverArtwork seedText={item.title} />;
  }
  return (
    <Image
      testID="cover-image"
      accessibilityLabel=""
      source={{ uri: url }}
      recyclingKey={url}
      contentFit="cover"
      onError={() => setFailures([...failures, { url, wasOffline: isOffline }])}
      style={styles.image}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  wideCover: { aspectRatio: 16 / 9 },
  image: { flex: 1 },
}));
