import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { pageName, type PageLabels } from '@/src/features/books/domain/pageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { t } from '@/src/infrastructure/localization';
import { radius, space } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { PageThumbnail } from './PageThumbnail';

const MIN_CELL_WIDTH = 96;
const RING = 3;

interface ThumbnailGridProps {
  file: BookFile;
  pages: readonly number[];
  currentPages: readonly number[];
  bookmarked: ReadonlySet<number>;
  labels: PageLabels;
  rtl: boolean;
  onJump: (page: number) => void;
}

export function ThumbnailGrid({
  file,
  pages,
  currentPages,
  bookmarked,
  labels,
  rtl,
  onJump,
}: ThumbnailGridProps) {
  const colors = usePalette();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const room = width - 2 * space.md;
  const columns = Math.max(1, Math.floor(room / MIN_CELL_WIDTH));
  const cellWidth = Math.floor(room / columns);
  // Whole rows are the items, as the list's own columns cannot run right to left.
  const rows = Array.from({ length: Math.ceil(pages.length / columns) }, (_, row) =>
    pages.slice(row * columns, (row + 1) * columns),
  );
  const currentRow = Math.floor(pages.indexOf(currentPages[0] ?? 1) / columns);

  const renderRow = ({ item }: { item: number[] }) => (
    <View style={[styles.row, rtl && styles.rtl]}>
      {item.map((page, column) => {
        const current = currentPages.includes(page);
        return (
          <Touchable
            key={column}
            testID={`thumbnail-${page}`}
            aria-label={t(bookmarked.has(page) ? 'reader.bookmarkedPage' : 'common.page', {
              page: pageName(page, labels),
            })}
            onPress={() => onJump(page)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View style={[styles.ring, current && styles.current]}>
              <PageThumbnail file={file} page={page} width={cellWidth - 4 * RING} />
            </View>
            <View style={styles.caption}>
              {bookmarked.has(page) && <Icon name="bookmarkFilled" size={14} color={colors.primary} />}
              <Text variant="caption" tone={current ? 'primary' : 'muted'}>
                {pageName(page, labels)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <View
      testID="thumbnail-grid"
      style={styles.grid}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlashList
          key={columns}
          data={rows}
          renderItem={renderRow}
          initialScrollIndex={currentRow > 1 ? currentRow - 1 : undefined}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1 },
  row: { flexDirection: 'row', paddingHorizontal: space.md, paddingBottom: space.sm },
  rtl: { flexDirection: 'row-reverse' },
  cell: { alignItems: 'center', gap: 2 },
  ring: { borderWidth: RING, borderColor: 'transparent', borderRadius: radius.tile + RING },
  current: { borderColor: colors.accent },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
