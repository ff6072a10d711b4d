import { NEUTRAL_FILTERS, type ImageFilters } from '@/src/engine/protocol/values';

export const AXES = ['horizontal', 'vertical'] as const;
export const TURN_STYLES = ['scroll', 'continuous', 'stack', 'crossfade', 'zoomFade', 'instant'] as const;
export const DIRECTIONS = ['ltr', 'rtl'] as const;
export const LAYOUTS = ['auto', 'single', 'spread'] as const;
export const SIZINGS = ['showAll', 'fitWidth', 'fitHeight'] as const;
export const BACKGROUNDS = ['white', 'black', 'sepia', 'custom', 'dynamic'] as const;

export type Axis = (typeof AXES)[number];
export type TurnStyle = (typeof TURN_STYLES)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Layout = (typeof LAYOUTS)[number];
export type Sizing = (typeof SIZINGS)[number];
export type Background = (typeof BACKGROUNDS)[number];

export interface ReaderSettings {
  axis: Axis;
  style: TurnStyle;
  direction: Direction;
  layoutPortrait: Layout;
  layoutLandscape: Layout;
  sizing: Sizing;
  trim: boolean;
  filters: ImageFilters;
  background: Background;
  customColor: string | null;
  spreadAdjuster: boolean;
  /** In a portrait window, a wide page is read as two halves. */
  splitWide: boolean;
  /** Panel by panel, or column by column. A double tap sets it; it has no control. */
  byPanel: boolean;
}

/** Some fields, and within the filters some of theirs. */
export type ReaderSettingsChange = Partial<Omit<ReaderSettings, 'filters'>> & {
  filters?: Partial<ImageFilters>;
};

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  axis: 'horizontal',
  style: 'scroll',
  direction: 'ltr',
  layoutPortrait: 'auto',
  layoutLandscape: 'auto',
  sizing: 'showAll',
  trim: false,
  filters: NEUTRAL_FILTERS,
  background: 'black',
  customColor: null,
  spreadAdjuster: false,
  splitWide: false,
  byPanel: false,
};

export function changeSettings(settings: ReaderSettings, change: ReaderSettingsChange): ReaderSettings {
  const filters = change.filters ? { ...settings.filters, ...change.filters } : settings.filters;
  return { ...settings, ...change, filters };
}

export type SettingName = keyof ReaderSettings;

const SETTING_NAMES = Object.keys(DEFAULT_READER_SETTINGS) as SettingName[];

export const namesIn = (change: ReaderSettingsChange) => SETTING_NAMES.filter((name) => name in change);

export const pickSettings = (settings: ReaderSettings, names = SETTING_NAMES): Partial<ReaderSettings> =>
  Object.fromEntries(names.map((name) => [name, settings[name]]));

export const differingSettings = (a: ReaderSettings, b: ReaderSettings) =>
  SETTING_NAMES.filter((name) => a[name] !== b[name] && JSON.stringify(a[name]) !== JSON.stringify(b[name]));

/** Accepts a colour as people type it: with or without the #, in three digits or six. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1]?.toLowerCase();
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
