import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { nativeUri } from '@/src/infrastructure/files/location';

import type { TileProps } from './contract';

// iOS would keep every decoded page until memory ran out.
if (Platform.OS === 'ios') Image.configureCache({ maxMemoryCost: 128 * 1024 ** 2 });

/** Every picture of a page is shown through this. */
export function TileView({ tile, style, fit = 'cover', onLoad, onError }: TileProps) {
  return (
    <Image
      source={{ uri: nativeUri(tile.path) }}
      style={style}
      contentFit={fit}
      cachePolicy="memory"
      // Or iOS would shrink a large page on the main thread, in the middle of a turn.
      enforceEarlyResizing
      accessibilityLabel=""
      onLoad={onLoad}
      onError={onError}
    />
  );
}
