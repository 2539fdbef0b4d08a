import { ActionIcon, Tooltip } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { type ShortcutName, SHORTCUTS } from '../../lib/shortcuts';
import { ShortcutHint } from './ShortcutHint';

interface IconButtonProps {
  icon: IconType;
  label: string;
  shortcut?: ShortcutName;
  isDisabled?: boolean;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, shortcut, isDisabled, onClick }: IconButtonProps): ReactElement {
  return (
    <Tooltip
      label={
        <>
          {label} {shortcut && <ShortcutHint shortcut={shortcut} />}
        </>
      }
    >
      <ActionIcon
        variant="subtle"
        color="neutral"
        size={34}
        aria-label={label}
        aria-keyshortcuts={shortcut && SHORTCUTS[shortcut].label}
        disabled={isDisabled}
        onClick={onClick}
      >
        <Icon size={20} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
