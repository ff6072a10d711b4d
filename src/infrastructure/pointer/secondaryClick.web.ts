import type { MouseEvent } from 'react';

/** Also hears the keyboard's Menu key and Shift+F10. */
export function secondaryClick(onClick: () => void) {
  return {
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      onClick();
    },
  };
}
