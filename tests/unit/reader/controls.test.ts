import { commandForKey } from '@/src/features/reader/domain/keys';
import { parseHexColor } from '@/src/features/settings/domain/readerSettings';

it.each([
  ['ArrowRight', 'ltr', 1],
  ['ArrowLeft', 'ltr', -1],
  ['ArrowLeft', 'rtl', 1],
  ['ArrowRight', 'rtl', -1],
])('%s in %s goes on by %i', (key, direction, by) => {
  expect(commandForKey(key, false, direction)).toEqual({ kind: 'step', by });
});

it.each(['ltr', 'rtl'])('Space and Page Down advance in %s, and Shift+Space goes back', (direction) => {
  expect(commandForKey(' ', false, direction)).toEqual({ kind: 'step', by: 1 });
  expect(commandForKey('PageDown', false, direction)).toEqual({ kind: 'step', by: 1 });
  expect(commandForKey(' ', true, direction)).toEqual({ kind: 'step', by: -1 });
});

it.each([
  ['#1C2A4E', '#1c2a4e'],
  [' 1c2a4e ', '#1c2a4e'],
  ['#fA0', '#ffaa00'],
  ['#12345', null],
  ['navy', null],
])('reads the colour %j as %j', (typed, color) => {
  expect(parseHexColor(typed)).toBe(color);
});
