import { DEFAULT_READER_SETTINGS, type ReaderSettings } from './readerSettings';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const TONES = ['normal', 'sepia', 'night'] as const;
export type Tone = (typeof TONES)[number];

export interface AppSettings {
  tone: Tone;
  /** The colour of the last highlight. Empty before the first. */
  highlightColor: string;
  tapHintSeen: boolean;
  syncEnabled: boolean;
  genreSections: boolean;
  navigator: boolean;
  indexLabels: boolean;
  coverAccessories: boolean;
  gridColumns: number;
  /** The width of the grid at which `gridColumns` was chosen. The count scales with the width from there. */
  gridColumnsWidth: number;
  cacheLimitMB: number;
  defaultReader: ReaderSettings;
  theme: (typeof THEME_CHOICES)[number];
}

export const DEFAULT_APP_SETTINGS: AppSettings = {
  tone: 'normal',
  highlightColor: '',
  tapHintSeen: false,
  syncEnabled: false,
  genreSections: false,
  navigator: true,
  indexLabels: true,
  coverAccessories: true,
  gridColumns: 3,
  gridColumnsWidth: 390,
  cacheLimitMB: 2000,
  defaultReader: DEFAULT_READER_SETTINGS,
  theme: 'system',
};
