import type { ReactElement } from 'react';
import { type ShortcutName, SHORTCUTS } from '../../lib/shortcuts';
import classes from './ShortcutHint.module.css';

/** Hidden from screen readers, which read the control's `aria-keyshortcuts` instead. */
export function ShortcutHint({ shortcut }: { shortcut: ShortcutName }): ReactElement {
  return (
    <kbd className={classes.hint} aria-hidden>
      {SHORTCUTS[shortcut].label}
    </kbd>
  );
}
