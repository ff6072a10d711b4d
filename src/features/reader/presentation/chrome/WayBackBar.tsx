import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FloatingBar } from '@/src/features/annotations/presentation/marks/FloatingBar';
import type { Book } from '@/src/features/books/domain/book';
import { printedNumber, type PageLabels } from '@/src/features/books/domain/pageLabels';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { dropWaysBack } from '../../data/session';

export function WayBackBar({
  book,
  labels,
  onPress,
}: {
  book: Book;
  labels: PageLabels;
  onPress: () => void;
}) {
  const dispatch = useAppDispatch();
  const way = book.waysBack.at(-1);
  if (!way) return null;
  return (
    <FloatingBar>
      <Button
        small
        variant="ghost"
        icon="undo"
        testID="jump-back"
        label={t('reader.wayBack', { page: printedNumber(way.place.page, labels) })}
        onPress={onPress}
      />
      <IconButton
        icon="close"
        tone="muted"
        label={t('reader.stayHere')}
        onPress={() => dispatch(dropWaysBack(book.id))}
      />
    </FloatingBar>
  );
}
