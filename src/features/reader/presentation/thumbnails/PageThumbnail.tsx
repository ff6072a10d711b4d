import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { BookFile, JobPriority } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { radius } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

const THUMBNAIL_RATIO = 1.42;
// One size for the grid and the slider, so that each serves the other from the cache.
const PIXEL_WIDTH = 280;

interface PageThumbnailProps {
  file: BookFile;
  page: number;
  width: number;
  priority?: JobPriority;
}

export function PageThumbnail({ file, page, width, priority = 'visible' }: PageThumbnailProps) {
  const colors = usePalette();
  const styles = useStyles();
  const [result, setResult] = useState<{ page: number; uri: string | null }>();

  useEffect(() => {
    const job = new AbortController();
    const settle = (uri: string | null) => !job.signal.aborted && setResult({ page, uri });
    engineClient
      .thumbnail(file, page, PIXEL_WIDTH, { priority, signal: job.signal })
      .then(settle, () => settle(null));
    return () => job.abort();
  }, [file, page, priority]);

  // A recycled cell still holds the result of its last page.
  const uri = result?.page === page ? result.uri : undefined;
  return (
    <View style={[styles.frame, { width, height: Math.round(width * THUMBNAIL_RATIO) }]}>
      {uri === null && <Icon name="warning" color={colors.muted} />}
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="none"
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.input,
  },
  image: { width: '100%', height: '100%' },
}));
