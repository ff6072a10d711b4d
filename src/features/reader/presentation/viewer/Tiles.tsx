import { StyleSheet, View } from 'react-native';

import type { PagePicture, PageTile } from '@/src/engine/protocol/calls';
import type { Tone } from '@/src/features/settings/domain/appSettings';
import { TileView } from '@/src/infrastructure/drawing/TileView';

import { paperIn, VEILS } from '../../domain/background';
import { overlap, partOf, snap, type Box } from '../../domain/geometry';

export function positioned({ x, y, width, height }: Box) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}

/** A strip is far too large to keep decoded whole. */
export function tilesNear(picture: PagePicture, page: Box, near: Box): PageTile[] {
  const { tiles } = picture;
  return tiles.length === 1 ? tiles : tiles.filter(({ rect }) => overlap(partOf(page, rect), near));
}

export function Paper({ tone }: { tone: Tone }) {
  return <View style={[styles.paper, { backgroundColor: paperIn(tone) }]} />;
}

export function Veil({ tone }: { tone: Tone }) {
  const backgroundColor = VEILS[tone];
  return backgroundColor && <View style={[styles.veil, { backgroundColor }]} />;
}

interface TilesProps {
  tiles: PageTile[];
  /** Where the whole page lies in the parent. */
  page: Box;
  pixelRatio: number;
  /** A phone decodes an image for its layout, so a zoomed one is laid out large and scaled back. */
  magnified?: number;
  onLoad?(path: string): void;
  onError(): void;
}

export function Tiles({ tiles, page, pixelRatio, magnified = 1, onLoad, onError }: TilesProps) {
  const large = { x: 0, y: 0, width: page.width * magnified, height: page.height * magnified };
  const boxOfTile = ({ rect }: PageTile): Box => {
    const { x, y, width, height } = partOf(large, rect);
    // Each slice runs a point under the next, or a zoom would open a hairline between them.
    const lap = rect.y + rect.h < 1 - 1e-9 ? 1 : 0;
    const top = snap(y, pixelRatio);
    return { x, y: top, width, height: snap(y + height, pixelRatio) - top + lap };
  };
  const shrunk = magnified !== 1 && { transform: [{ scale: 1 / magnified }] };
  return (
    <View aria-hidden style={[styles.page, positioned({ ...large, x: page.x, y: page.y }), shrunk]}>
      {tiles.map((tile) => (
        <TileView
          key={`${tile.rect.x} ${tile.rect.y}`}
          tile={tile}
          style={positioned(boxOfTile(tile))}
          fit={magnified === 1 && tiles.length === 1 ? 'cover' : 'fill'}
          onLoad={() => onLoad?.(tile.path)}
          onError={onError}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Kept off the edge, where it would show as a pale line around a dark page.
  paper: { position: 'absolute', inset: 1 },
  veil: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  page: { pointerEvents: 'none', transformOrigin: '0 0' },
});
