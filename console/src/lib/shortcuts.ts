/** `hotkey` names a physical key (`KeyboardEvent.code`), because a Korean layout reports J as `ㅓ`. */
export const SHORTCUTS = {
  nextItem: { hotkey: 'J', label: 'J' },
  previousItem: { hotkey: 'K', label: 'K' },
  search: { hotkey: 'Slash', label: '/' },
  showHelp: { hotkey: 'shift+Slash', label: '?' },
  nextDocument: { hotkey: 'BracketRight', label: ']' },
  previousDocument: { hotkey: 'BracketLeft', label: '[' },
  zoomIn: { hotkey: 'Equal', label: '=' },
  zoomOut: { hotkey: 'Minus', label: '-' },
  resetZoom: { hotkey: 'Digit0', label: '0' },
  rotate: { hotkey: 'R', label: 'R' },
  startReview: { hotkey: 'S', label: 'S' },
  approve: { hotkey: 'A', label: 'A' },
  requestInformation: { hotkey: 'M', label: 'M' },
  reject: { hotkey: 'X', label: 'X' },
};

export type ShortcutName = keyof typeof SHORTCUTS;
