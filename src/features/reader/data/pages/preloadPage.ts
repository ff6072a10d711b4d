import { PixelRatio } from 'react-native';

import { WHOLE_PAGE, type BookFormat, type Size } from '@/src/engine/protocol/values';
import type { Tone } from '@/src/features/settings/domain/appSettings';
import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';
import { decodeAhead } from '@/src/infrastructure/drawing/decodeAhead';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { logged } from '@/src/shared/log';

import { pictureBox } from '../../domain/fitting';
import { pairsPages } from '../../domain/spreads';
import { pictureRequest, settingsFor } from './pictureRequests';

interface Opening {
  file: BookFile;
  format: BookFormat;
  page: number;
  settings: ReaderSettings;
  tone: Tone;
  /** The window that the viewer will fill. */
  viewport: Size;
}

/** Starts on the very picture that the viewer will ask for first, before the viewer exists. */
export function preloadPage({ file, format, page, settings, tone, viewport }: Opening): void {
  const job = { priority: 'screen' } as const;
  const room = { viewport, pixelRatio: PixelRatio.get() };
  const facing = page > 1 && pairsPages(settings, viewport.width > viewport.height);
  const box = pictureBox(room, settings.sizing, facing, WHOLE_PAGE);
  const work = settingsFor(format, settings, tone).trim
    ? engineClient.contentRect(file, page, job)
    : engineClient
        .picture(file, pictureRequest(page, box, settings.filters, tone), job)
        .then((picture) => decodeAhead(picture, box));
  // The viewer meets the same failure, and shows it.
  work.catch(logged('Preloading a page'));
}
