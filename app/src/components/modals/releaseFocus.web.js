/**
 * A closing sheet gives the focus back to its opener, and the browser then scrolls the list to that
 * row. Only someone who works by keyboard wants that.
 */
export function releaseFocus() {
  if (!document.activeElement?.matches(':focus-visible')) document.activeElement?.blur();
}
