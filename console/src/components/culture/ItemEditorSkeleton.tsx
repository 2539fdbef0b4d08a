import type { ReactElement } from 'react';
import { SkeletonList } from '../shared/SkeletonList';
import classes from './ItemEditor.module.css';
import previewClasses from './ItemPreview.module.css';

export function ItemEditorSkeleton(): ReactElement {
  return (
    <div className={classes.editor} style={{ overflow: 'hidden' }}>
      <div className={classes.form}>
        <div className={classes.fields}>
          <SkeletonList rowCount={7} rowHeight={68} />
        </div>
      </div>
      <div className={classes.preview}>
        <div className={previewClasses.screen} />
      </div>
    </div>
  );
}
