import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface PrivateImageProps extends Pick<ImageProps, 'contentFit' | 'contentPosition'> {
  uri: string;
  /** Omitted where the surrounding control carries the label. */
  label?: string;
}

/** Fills its parent with a member's image, which must stay out of expo-image's unencrypted disk cache. */
export function PrivateImage({ uri, label = '', ...layoutProps }: PrivateImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      {...layoutProps}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
