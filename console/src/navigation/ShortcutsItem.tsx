import { UnstyledButton } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoKeypadOutline } from 'react-icons/io5';
import { ShortcutsDialog } from '../components/review/ShortcutsDialog';
import { ShortcutHint } from '../components/shared/ShortcutHint';
import { useShortcut } from '../hooks/useShortcut';
import classes from './Sidebar.module.css';

export function ShortcutsItem(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  useShortcut('showHelp', () => setIsOpen(true));

  return (
    <>
      <UnstyledButton className={`${classes.item} ${classes.shortcuts}`} onClick={() => setIsOpen(true)}>
        <IoKeypadOutline size={20} aria-hidden />
        <span className={classes.label}>{t('shortcuts.names.showHelp')}</span>
        <span className={classes.label}>
          <ShortcutHint shortcut="showHelp" />
        </span>
      </UnstyledButton>
      {isOpen && <ShortcutsDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
