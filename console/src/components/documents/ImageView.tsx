import { type ReactElement, useState } from 'react';
import { useImageFileRef } from '../../hooks/useImageFileRef';
import { getImageLayout, type Size } from '../../lib/imageLayout';
import { Spinner } from '../shared/Spinner';
import type { FileViewProps } from './documentTypes';
import classes from './DocumentViewport.module.css';
import { UnreadableFile } from './UnreadableFile';

export function ImageView({ file, fileName, viewport, zoom, rotationDegrees }: FileViewProps): ReactElement {
  const [naturalSize, setNaturalSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const imageRef = useImageFileRef(file);

  if (hasFailed) {
    return <UnreadableFile />;
  }

  const layout = naturalSize && getImageLayout(naturalSize, viewport, zoom, rotationDegrees);
  return (
    <>
      {!layout && <Spinner />}
      <div className={classes.content} style={layout?.boundingBox} hidden={!layout}>
        <img
          ref={imageRef}
          alt={fileName}
          draggable={false}
          className={classes.image}
          style={{ ...layout?.image, rotate: `${rotationDegrees}deg` }}
          onLoad={({ currentTarget }) =>
            setNaturalSize({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
          }
          onError={() => setHasFailed(true)}
        />
      </div>
    </>
  );
}
