import { isNeutral, type BookFormat, type ImageFilters, type Size } from '@/src/engine/protocol/values';
import type { Tone } from '@/src/features/settings/domain/appSettings';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';
import type { PictureRequest } from '@/src/infrastructure/engineClient/contract';

/** Neutral filters are left out, so that equal pictures are always asked for in the same words. */
export function filtersOrNone(filters: ImageFilters): ImageFilters | undefined {
  return isNeutral(filters) ? undefined : filters;
}

export function pictureRequest(page: number, box: Size, filters: ImageFilters, tone: Tone): PictureRequest {
  return { page, box, filters: filtersOrNone(filters), night: tone === 'night' };
}

/** Trimming is for images only, and Night has no light background. */
export function settingsFor(format: BookFormat, settings: ReaderSettings, tone: Tone): ReaderSettings {
  return {
    ...settings,
    trim: settings.trim && format !== 'pdf',
    background: tone === 'night' ? 'black' : settings.background,
  };
}
