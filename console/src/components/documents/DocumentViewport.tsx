import { useElementSize } from '@mantine/hooks';
import type { PointerEvent, ReactElement, ReactNode } from 'react';
import type { Size } from '../../lib/imageLayout';
import classes from './DocumentViewport.module.css';

/** Leaves room for a scrollbar, whose appearance would otherwise resize the document. */
const INSET_PX = 32;
const PRIMARY_MOUSE_BUTTON = 1;

interface DocumentViewportProps {
  label: string;
  renderContent: (viewport: Size) => ReactNode;
}

function panWithMouse(event: PointerEvent<HTMLDivElement>): void {
  if (event.pointerType === 'mouse' && event.buttons === PRIMARY_MOUSE_BUTTON) {
    event.currentTarget.scrollBy(-event.movementX, -event.movementY);
  }
}

export function DocumentViewport({ label, renderContent }: DocumentViewportProps): ReactElement {
  const { ref, width, height } = useElementSize();
  return (
    <div ref={ref} className={classes.frame}>
      <div className={classes.scrollArea} role="group" aria-label={label} tabIndex={0} onPointerMove={panWithMouse}>
        {width > 0 && renderContent({ width: width - INSET_PX, height: height - INSET_PX })}
      </div>
    </div>
  );
}
