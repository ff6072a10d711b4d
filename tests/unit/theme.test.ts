import { darkPalette, lightPalette } from '@/src/infrastructure/theme/palettes';
import { HOVERED_OPACITY } from '@/src/infrastructure/theme/scales';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(hex, ground) {
  const [red, green, blue, alpha = 1] = channels(hex);
  return [red, green, blue].map((value, index) => value * alpha + channels(ground)[index] * (1 - alpha));
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const INKS = ['text', 'muted', 'primary', 'link', 'danger', 'success', 'warning'];
const PAIRS = [
  ...INKS.flatMap((ink) => ['background', 'surface', 'input'].map((ground) => [ink, ground])),
  ['onPrimary', 'primary'],
  ['primary', 'primaryTint'],
  ['danger', 'dangerTint'],
  ['text', 'raised'],
];

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text a contrast of 4.5 in %s, under the pointer too', (_name, palette) => {
  const hovered = (rgb) =>
    rgb.map((value, at) => value * HOVERED_OPACITY + channels(palette.surface)[at] * (1 - HOVERED_OPACITY));
  const faint = PAIRS.filter((pair) => {
    const [darker, lighter] = pair
      .map((name) => luminance(hovered(over(palette[name], palette.surface))))
      .sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(faint).toEqual([]);
});
