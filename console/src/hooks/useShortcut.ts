import { useHotkeys } from '@mantine/hooks';
import { type ShortcutName, SHORTCUTS } from '../lib/shortcuts';

/** Mantine's own filter ignores every input, which would disable shortcuts after a click on a queue tab. */
const KEY_CONSUMER_SELECTOR = 'input:not([type="radio"], [readonly]), textarea, [role="menu"]';

function isShortcutAllowed({ target }: KeyboardEvent): boolean {
  const isTyping = target instanceof Element && target.closest(KEY_CONSUMER_SELECTOR) !== null;
  return !isTyping && document.querySelector('[aria-modal="true"]') === null;
}

export function useShortcut(name: ShortcutName, onPress: () => void): void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (isShortcutAllowed(event)) {
      event.preventDefault();
      onPress();
    }
  }

  useHotkeys([[SHORTCUTS[name].hotkey, handleKeyDown, { usePhysicalKeys: true, preventDefault: false }]], []);
}
