import { Image } from 'expo-image';

import type { Size } from '@/src/engine/protocol/values';
import type { PageTile } from '@/src/infrastructure/engineClient/contract';

export interface TileProps {
  tile: PageTile;
  style: Size & { position: 'absolute'; left: number; top: number };
  pixelRatio: number;
  /** Android decodes "cover" down to the layout, and "fill" at full size within its drawing limit. */
  fit: 'cover' | 'fill';
  onLoad(): void;
  onError(): void;
}

export function TileImage({ tile, style, fit, onLoad, onError }: TileProps) {
  return (
    <Image
      source={{ uri: tile.uri }}
      style={style}
      contentFit={fit}
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      accessibilityLabel=""
      onLoad={onLoad}
      onError={onError}
    />
  );
}
