import { Image } from 'expo-image';

import { nativeUri } from '@/src/infrastructure/files/location';

import type { TileProps } from './contract';

/** Every picture of a page is shown through this. */
export function TileView({ tile, style, fit = 'cover', onLoad, onError }: TileProps) {
  return (
    <Image
      source={{ uri: nativeUri(tile.path) }}
      style={style}
      contentFit={fit}
      cachePolicy="memory"
      accessibilityLabel=""
      onLoad={onLoad}
      onError={onError}
    />
  );
}
