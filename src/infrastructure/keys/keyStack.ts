import { EventEmitter } from 'eventemitter3';

export interface KeyPress {
  /** As in the DOM, with letters in lower case: `ArrowLeft`, `PageDown`, ` `, `b`. */
  key: string;
  shift: boolean;
  /** The Escape is Android's Back. */
  systemBack?: boolean;
}

/** 'used' ends the key's journey; 'blocked' keeps it from the layers beneath but not from the platform. */
export type KeyHandler = (press: KeyPress) => 'used' | 'blocked' | 'passed';

const layers: KeyHandler[] = [];

/** `reclaim` says that something else may have taken the keyboard's focus and is now done with it. */
export const keyEvents = new EventEmitter<{ reclaim: [] }>();

export function pushKeyLayer(handler: KeyHandler): () => void {
  layers.push(handler);
  keyEvents.emit('reclaim');
  return () => {
    layers.splice(layers.indexOf(handler), 1);
    keyEvents.emit('reclaim');
  };
}

/** Offers the key to each layer from the topmost. True when one used it. */
export function offerKey(press: KeyPress): boolean {
  for (const handler of [...layers].reverse()) {
    const outcome = handler(press);
    if (outcome !== 'passed') return outcome === 'used';
  }
  return false;
}
