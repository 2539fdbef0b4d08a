import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useImageUri } from '../../api/files';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from '../shared/Icon';
import { PrivateImage } from '../shared/PrivateImage';

/** Shows an icon without a photo, and until the photo has loaded. */
export function ProfilePhoto({ photoId, size }: { photoId: string | null; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="person" size={size / 2} color="primary" />
      {photoId !== null && <StoredPhoto photoId={photoId} />}
    </View>
  );
}

function StoredPhoto({ photoId }: { photoId: string }): ReactNode {
  const { data: uri } = useImageUri(photoId, '/me/photo');
  return uri !== undefined && <PrivateImage uri={uri} contentFit="cover" />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
