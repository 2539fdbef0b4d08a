import { ThemeIcon } from '@mantine/core';
import type { Tone } from '@ondam/app/src/theme/colors';
import { type ReactElement, useState } from 'react';
import type { IconType } from 'react-icons';
import { IoBookOutline, IoColorPaletteOutline, IoMusicalNotesOutline, IoReaderOutline } from 'react-icons/io5';
import type { CultureKind } from '../../api/types';
import { useImageFileRef } from '../../hooks/useImageFileRef';
import classes from './CoverImage.module.css';

const FALLBACKS: Record<CultureKind, { icon: IconType; tone: Tone }> = {
  literature: { icon: IoReaderOutline, tone: 'warning' },
  book: { icon: IoBookOutline, tone: 'success' },
  exhibition: { icon: IoColorPaletteOutline, tone: 'primary' },
  performance: { icon: IoMusicalNotesOutline, tone: 'investment' },
};

/** A URL, or a file that is not uploaded yet. */
export type CoverSource = File | string | null;

interface CoverImageProps {
  source: CoverSource;
  kind: CultureKind;
  width: number | string;
  aspectRatio?: number;
}

export function CoverImage({ source, kind, width, aspectRatio = 4 / 3 }: CoverImageProps): ReactElement {
  const [failedSource, setFailedSource] = useState<CoverSource>(null);
  const imageRef = useImageFileRef(source instanceof File ? source : null);

  if (source === null || source === failedSource) {
    const { icon: Icon, tone } = FALLBACKS[kind];
    return (
      <ThemeIcon className={classes.cover} variant="light" color={tone} style={{ width, aspectRatio }}>
        <Icon className={classes.icon} aria-hidden />
      </ThemeIcon>
    );
  }
  return (
    <img
      ref={imageRef}
      className={classes.cover}
      style={{ width, aspectRatio }}
      src={typeof source === 'string' ? source : undefined}
      alt=""
      loading="lazy"
      onError={() => setFailedSource(source)}
    />
  );
}
