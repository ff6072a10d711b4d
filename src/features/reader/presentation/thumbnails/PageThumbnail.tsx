import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { PageTile } from '@/src/engine/protocol/calls';
import { fitInside } from '@/src/engine/protocol/values';
import { TileView } from '@/src/infrastructure/drawing/TileView';
import type { BookFile, JobPriority } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { radius } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { logged } from '@/src/shared/log';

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
  const [result, setResult] = useState<{ page: number; tile: PageTile | null }>();

  useEffect(() => {
    const job = new AbortController();
    void engineClient
      .thumbnail(file, page, PIXEL_WIDTH, { priority, signal: job.signal })
      .catch(logged('Drawing a thumbnail', null))
      .then((tile) => !job.signal.aborted && setResult({ page, tile }));
    return () => job.abort();
  }, [file, page, priority]);

  // A recycled cell still holds the result of its last page.
  const tile = result?.page === page ? result.tile : undefined;
  const room = { width, height: Math.round(width * THUMBNAIL_RATIO) };
  return (
    <View style={[styles.frame, !tile && styles.vacant, room]}>
      {tile === null && <Icon name="warning" color={colors.muted} />}
      {tile && (
        <View style={styles.edge}>
          <TileView key={tile.path} tile={tile} style={fitInside(tile.header.size, room, 2 * EDGE)} />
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
