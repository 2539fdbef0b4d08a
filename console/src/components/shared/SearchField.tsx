import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { type KeyboardEvent, type ReactElement, useEffect, useRef } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useShortcut } from '../../hooks/useShortcut';
import { SHORTCUTS } from '../../lib/shortcuts';
import { ShortcutHint } from './ShortcutHint';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 50;

interface SearchFieldProps {
  label: string;
  search: string;
  onSearch: (search: string) => void;
}

export function SearchField({ label, search, onSearch }: SearchFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);
  useShortcut('search', () => inputRef.current?.select());

  // The field is uncontrolled, because a value that arrives late from the URL would break Hangul composition.
  useEffect(() => {
    if (inputRef.current && inputRef.current !== document.activeElement) {
      inputRef.current.value = search;
    }
  }, [search]);

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (['Enter', 'Escape'].includes(event.key) && !event.nativeEvent.isComposing) {
      event.currentTarget.blur();
    }
  }

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label={label}
      aria-keyshortcuts={SHORTCUTS.search.label}
      placeholder={label}
      defaultValue={search}
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<IoSearchOutline size={18} aria-hidden />}
      rightSection={<ShortcutHint shortcut="search" />}
      onChange={(event) => scheduleSearch(event.currentTarget.value.trim())}
      onBlur={() => scheduleSearch.flush()}
      onKeyDown={handleKeyDown}
    />
  );
}
