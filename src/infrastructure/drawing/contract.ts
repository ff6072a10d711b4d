import type { PageTile } from '@/src/engine/protocol/calls';
import type { Size } from '@/src/engine/protocol/values';

export interface TileProps {
  tile: PageTile;
  style: Size & { position?: 'absolute'; left?: number; top?: number };
  /** Android decodes "cover" down to the layout, and "fill" at full size within its drawing limit. */
  fit?: 'cover' | 'fill';
  onLoad?(): void;
  onError?(): void;
}
