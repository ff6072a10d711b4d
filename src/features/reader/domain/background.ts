import type { Tone } from '@/src/features/settings/domain/appSettings';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';

const BACKGROUND_COLORS = { white: '#ffffff', black: '#000000', sepia: '#f4ecd8' } as const;

/** Lies under every picture, as some have transparent parts. It is also the adjuster's blank. */
export const paperIn = (tone: Tone) => (tone === 'night' ? '#1d1d1d' : '#ffffff');

/** Lies over every page. It costs no drawing, and keeps pictures as they are but for the light on them. */
export const VEILS = {
  normal: null,
  sepia: 'rgba(196, 140, 40, 0.2)',
  night: 'rgba(0, 0, 0, 0.24)',
} satisfies Record<Tone, unknown>;

/** A dynamic background is black until its page's edge has been measured. */
export function plainBackground({ background, customColor }: ReaderSettings): string {
  if (background === 'custom') return customColor ?? BACKGROUND_COLORS.black;
  return BACKGROUND_COLORS[background === 'dynamic' ? 'black' : background];
}

/** The average of colours written as #rrggbb. */
export function averageColor(colors: readonly string[]): string {
  const channel = (at: number) => {
    const sum = colors.reduce((total, color) => total + parseInt(color.slice(at, at + 2), 16), 0);
    return Math.round(sum / colors.length)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
}
