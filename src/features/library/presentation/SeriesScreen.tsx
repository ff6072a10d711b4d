import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScreenColumn, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import { seriesLookup } from '@/src/features/books/data/seriesIndex';
import type { Book } from '@/src/features/books/domain/book';
import {
  countFinished,
  gapBetween,
  inReadingOrder,
  nextToRead,
  type Series,
} from '@/src/features/books/domain/series';
import { BookName } from '@/src/features/books/presentation/BookName';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { gapName, seriesProgress } from '@/src/features/books/presentation/wording';
import { Gone } from '@/src/features/metadata/presentation/form/Gone';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';
import { getRow } from '@/src/infrastructure/store/table';
import { space } from '@/src/infrastructure/theme/scales';

import { BookRow } from './BookRow';
import { useBookMenu } from './menu/useBookMenu';

export function SeriesScreen({ name }: StackRoutes['Series']) {
  const navigation = useNavigation();
  const table = useWhileFocused((state) => state.books);
  const named = seriesLookup(table)({ series: name });
  // Edit all may rename the series, which its books then lead to.
  const [memberId] = useState(named?.members[0]?.id ?? '');
  const member = getRow(table, memberId);
  const series = named ?? (member && seriesLookup(table)(member));
  useDismiss(navigation.goBack, { active: useIsFocused() });
  return series ? <SeriesBooks series={series} /> : <Gone />;
}

function SeriesBooks({ series }: { series: Series }) {
  const navigation = useNavigation();
  const { handlers, menu } = useBookMenu();
  const clearance = useBottomClearance();
  const books = inReadingOrder(series);
  const editAll = () => navigation.navigate('BatchEdit', { bookIds: books.map(({ id }) => id) });

  const renderBook = ({ item, index }: ListRenderItemInfo<Book>) => {
    const before = books[index - 1];
    const gap = before && gapBetween(before, item);
    return (
      <View>
        {gap && (
          <Text testID="series-gap" variant="label" tone="warning" style={styles.gap}>
            {gapName(gap, item)}
          </Text>
        )}
        <BookRow testID="series-book" book={item} handlers={handlers} />
      </View>
    );
  };

  return (
    <Screen testID="series">
      <ScreenHeader
        title={series.name}
        onBack={navigation.goBack}
        actions={<Button small variant="ghost" label={t('library.series.editAll')} onPress={editAll} />}
      />
      <ScreenColumn>
        <FlashList
          data={books}
          renderItem={renderBook}
          ListHeaderComponent={<SeriesSummary series={series} onContinue={handlers.onPress} />}
          contentContainerStyle={{ paddingBottom: clearance }}
        />
      </ScreenColumn>
      {menu}
    </Screen>
  );
}

function SeriesSummary({ series, onContinue }: { series: Series; onContinue: (book: Book) => void }) {
  const next = nextToRead(series);
  return (
    <Card style={styles.card}>
      <BookCover book={next} width={84} />
      <View style={styles.words}>
        <BookName book={next} variant="strong" />
        <ProgressBar
          label={seriesProgress(series)}
          fraction={countFinished(series) / series.members.length}
        />
        <Text variant="note" tone="muted">
          {seriesProgress(series)}
        </Text>
        <Button
          small
          icon="book"
          label={t('library.series.continue')}
          onPress={() => onContinue(next)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: space.lg,
    marginBottom: space.md,
  },
  words: { flex: 1, gap: space.sm },
  button: { alignSelf: 'flex-start' },
  gap: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
