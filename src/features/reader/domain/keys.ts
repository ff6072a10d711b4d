import type { Direction } from '@/src/features/settings/domain/readerSettings';

export type KeyCommand =
  { kind: 'step'; by: 1 | -1 } | { kind: 'first' | 'last' | 'bookmark' | 'search' | 'chrome' };

const COMMANDS = new Map<string, KeyCommand>([
  ['ArrowDown', { kind: 'step', by: 1 }],
  ['ArrowUp', { kind: 'step', by: -1 }],
  ['PageDown', { kind: 'step', by: 1 }],
  ['PageUp', { kind: 'step', by: -1 }],
  ['Home', { kind: 'first' }],
  ['End', { kind: 'last' }],
  ['b', { kind: 'bookmark' }],
  ['f', { kind: 'search' }],
  ['m', { kind: 'chrome' }],
]);

export function commandForKey(key: string, shift: boolean, direction: Direction): KeyCommand | undefined {
  if (key === ' ') return { kind: 'step', by: shift ? -1 : 1 };
  if (key !== 'ArrowLeft' && key !== 'ArrowRight') return COMMANDS.get(key);
  return { kind: 'step', by: (key === 'ArrowRight') === (direction === 'ltr') ? 1 : -1 };
}
