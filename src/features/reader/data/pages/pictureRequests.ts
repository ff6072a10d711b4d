import { isNeutral, type BookFormat, type ImageFilters, type Size } from '@/src/engine/protocol/values';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';
import type { PictureRequest } from '@/src/infrastructure/engineClient/contract';

/** Neutral filters are left out, so that equal pictures are always asked for in the same words. */
export function filtersOrNone(filters: ImageFilters): ImageFilters | undefined {
  return isNeutral(filters) ? undefined : filters;
}

export function pictureRequest(page: number, box: Size, filters: ImageFilters): PictureRequest {
  return { page, box, filters: filtersOrNone(filters) };
}

/** Trimming is for images only. */
export function settingsFor(format: BookFormat, settings: ReaderSettings): ReaderSettings {
  return format === 'pdf' && settings.trim ? { ...settings, trim: false } : settings;
}
