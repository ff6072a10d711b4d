import type { ImageFilters } from '@/src/engine/protocol/values';
import type { Tone } from '@/src/features/settings/domain/appSettings';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';

import type { PageMeasures } from '../../data/pages/PageMeasures';
import type { Room } from '../../domain/fitting';

/** What a page needs in order to ask for its picture. */
export interface PageSource {
  file: BookFile;
  measures: PageMeasures;
  /** Trails the real room during a resize, so that pictures scale meanwhile and are redrawn once. */
  room: Room;
  filters: ImageFilters;
  tone: Tone;
  /** A page is drawn, or has failed. */
  onReady(): void;
}
