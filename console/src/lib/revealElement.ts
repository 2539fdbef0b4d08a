/** A ref callback that scrolls its element into view. */
export function revealElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}
