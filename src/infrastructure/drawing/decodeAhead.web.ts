import type { PagePicture } from '@/src/engine/protocol/calls';
import type { Size } from '@/src/engine/protocol/values';
import { isDrawn, keepBitmap, takeBitmap } from '@/src/infrastructure/engineClient/pageBitmaps.web';
import { eighthsFor, isStill } from '@/src/shared/decoding';

export function decodeAhead({ tiles: [tile, another] }: PagePicture, box: Size): void {
  if (!tile || another || !isStill(tile.header) || isDrawn(tile.path)) return;
  const { width, height } = tile.header.size;
  const eighths = eighthsFor(Math.min(box.width / width, box.height / height));
  keepBitmap(tile.path, eighths, takeBitmap(tile, eighths));
}
