import { Button, type ButtonProps } from '@mantine/core';
import { type ReactElement, useRef } from 'react';
import { useShortcut } from '../../hooks/useShortcut';
import { type ShortcutName, SHORTCUTS } from '../../lib/shortcuts';
import { ShortcutHint } from './ShortcutHint';

interface ShortcutButtonProps extends ButtonProps {
  shortcut: ShortcutName;
  onClick: () => void;
}

export function ShortcutButton({ shortcut, ...buttonProps }: ShortcutButtonProps): ReactElement {
  const buttonRef = useRef<HTMLButtonElement>(null);
  useShortcut(shortcut, () => buttonRef.current?.click());

  return (
    <Button
      ref={buttonRef}
      rightSection={<ShortcutHint shortcut={shortcut} />}
      aria-keyshortcuts={SHORTCUTS[shortcut].label}
      {...buttonProps}
    />
  );
}
