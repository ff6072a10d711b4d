import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isFileAbsent, type Book } from '@/src/features/books/domain/book';
import { gapBetween } from '@/src/features/books/domain/series';
import { BookName } from '@/src/features/books/presentation/BookName';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { bookLabel, gapName } from '@/src/features/books/presentation/wording';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { shadow, space } from '@/src/infrastructure/theme/scales';

import type { Ending } from '../useEnding';

export function NextBookCard({ book, ending: { next, openNext, hide } }: { book: Book; ending: Ending }) {
  const navigation = useNavigation();
  const gap = next && gapBetween(book, next);
  useDismiss(hide);
  const title = t(next ? 'reader.ending.next' : 'reader.ending.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Card testID="next-book" style={styles.card}>
      <Touchable
        aria-label={`${title}: ${bookLabel(next ?? book)}`}
        onPress={next ? openNext : navigation.goBack}
        style={styles.book}
      >
        <BookCover book={next ?? book} width={64} />
        <View style={styles.words}>
          <Text variant="overline" tone="muted">
            {title}
          </Text>
          <BookName book={next ?? book} variant="strong" />
          {gap && (
            <Text variant="note" tone="warning">
              {gapName(gap, next)}
            </Text>
          )}
          {next && next.storageState !== 'local' && (
            <Text variant="note" tone="muted">
              {t(`reader.ending.${isFileAbsent(next) ? 'absent' : 'cloud'}`, {
                state: t(`library.storage.${next.storageState}`),
              })}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <Button
          small
          variant={next ? 'secondary' : 'primary'}
          label={t('reader.ending.library')}
          onPress={navigation.goBack}
          style={styles.button}
        />
        {next && (
          <Button small label={t('library.series.continue')} onPress={openNext} style={styles.button} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 400, gap: space.md, boxShadow: shadow.floating },
  book: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
