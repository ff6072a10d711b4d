import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { fitInside } from '@/src/engine/protocol/values';
import { TileView } from '@/src/infrastructure/drawing/TileView';
import type { BookFile, JobPriority } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { useAnswer } from '@/src/infrastructure/engineClient/useAnswer';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { radius } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { Veil } from '../viewer/Tiles';

const THUMBNAIL_RATIO = 1.42;
// One size for the grid and the slider, so that each serves the other from the cache.
const PIXEL_WIDTH = 280;
const EDGE = 1;

interface PageThumbnailProps {
  file: BookFile;
  page: number;
  width: number;
  priority?: JobPriority;
}

export function PageThumbnail({ file, page, width, priority = 'visible' }: PageThumbnailProps) {
  const colors = usePalette();
  const styles = useStyles();
  const tone = useAppSelector((state) => state.appSettings.tone);
  const { answer: tile, failure } = useAnswer(`${file.hash} ${page}`, (signal) =>
    engineClient.thumbnail(file, page, PIXEL_WIDTH, { priority, signal, dispensable: true }),
  );
  const room = { width, height: Math.round(width * THUMBNAIL_RATIO) };
  return (
    <View style={[styles.frame, !tile && styles.vacant, room]}>
      {failure && <Icon name="warning" color={colors.muted} />}
      {tile && (
        <View style={styles.edge}>
          <TileView key={tile.path} tile={tile} style={fitInside(tile.header.size, room, 2 * EDGE)} />
          <Veil tone={tone} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  vacant: { borderRadius: radius.tile, backgroundColor: colors.input },
  edge: { borderWidth: EDGE, borderColor: colors.track },
}));
