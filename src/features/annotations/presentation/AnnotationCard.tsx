import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PdfComment, Rect } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import { pageName } from '@/src/features/books/domain/pageLabels';
import { usePageLabels } from '@/src/features/books/presentation/usePageLabels';
import { t } from '@/src/infrastructure/localization';
import { formatDate } from '@/src/infrastructure/localization/format';
import { space } from '@/src/infrastructure/theme/scales';

import { isHighlight, spotOf, type Bookmark, type Highlight } from '../domain/annotation';
import { Quote } from './Quote';

export type Note = Bookmark | Highlight | PdfComment;

/** From about this length a text is cut short in its card. */
const LONG_TEXT = 120;

interface AnnotationCardProps {
  book: Book;
  note: Note;
  onJump: (page: number, spot?: Rect) => void;
  onEdit: (annotation: Bookmark | Highlight) => void;
}

export function AnnotationCard({ book, note, onJump, onEdit }: AnnotationCardProps) {
  const [shownWhole, setShownWhole] = useState<Note>();
  const whole = shownWhole === note;
  const page = t('common.page', { page: pageName(note.page, usePageLabels(book)) });
  const own = 'id' in note ? note : null;
  const words = own && isHighlight(own) ? own.text : (own?.title ?? '');
  const source = 'id' in note ? formatDate(note.createdAt) : note.author || t('annotations.list.otherApp');
  const isLong = [words, note.note].some((text) => text.length > LONG_TEXT || text.split('\n').length > 4);
  return (
    <Card style={styles.card}>
      <View style={styles.main}>
        <Touchable
          testID="annotation-row"
          aria-label={[page, words, note.note].filter(Boolean).join(', ')}
          onPress={() => onJump(note.page, 'id' in note ? spotOf(note) : note.rect)}
          style={styles.body}
        >
          {own && isHighlight(own) ? (
            <Quote text={words} color={own.color} whole={whole || !isLong} />
          ) : (
            <Text variant="strong">{words || page}</Text>
          )}
          {note.note !== '' && (
            <Text variant="small" numberOfLines={whole || !isLong ? undefined : 4}>
              {note.note}
            </Text>
          )}
          <Text variant="note" tone="muted" numberOfLines={2}>
            {words ? `${page} · ${source}` : source}
          </Text>
        </Touchable>
        {isLong && !whole && (
          <Button
            small
            variant="ghost"
            label={t('annotations.list.whole')}
            onPress={() => setShownWhole(note)}
            style={styles.whole}
          />
        )}
      </View>
      {own && (
        <IconButton
          icon="edit"
          tone="muted"
          label={t(`annotations.list.edit.${isHighlight(own) ? 'highlights' : 'bookmarks'}`)}
          onPress={() => onEdit(own)}
          style={styles.edit}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, marginBottom: space.md },
  main: { flex: 1 },
  body: { gap: 6, padding: space.lg },
  whole: { alignSelf: 'flex-start', marginLeft: space.xs, marginTop: -space.md },
  edit: { margin: 6, marginLeft: -space.sm },
});
