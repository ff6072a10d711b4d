import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { Book } from '@/src/features/books/domain/book';
import { bookLabel } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { secondaryClick } from '@/src/infrastructure/pointer/secondaryClick';

export interface BookHandlers {
  onPress: (book: Book) => void;
  /** At touch-down, before it is known to be a tap. */
  onTouch?: (book: Book) => void;
  onMenu: (book: Book) => void;
}

const LONG_PRESS_MS = 400;
const MENU_ACTION = [{ name: 'longpress', label: t('library.cover.menu') }];

/** A book wherever it is listed: a tap opens it, and a long press or a right click gives its menu. */
export function BookTouchable({
  book,
  handlers,
  ...props
}: TouchableProps & { book: Book; handlers: BookHandlers }) {
  const showMenu = () => handlers.onMenu(book);
  const touch = () => handlers.onTouch?.(book);
  return (
    <Touchable
      aria-label={bookLabel(book)}
      accessibilityActions={MENU_ACTION}
      onAccessibilityAction={showMenu}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => handlers.onPress(book)}
      onPressIn={touch}
      // A browser holds onPressIn back for 50 ms.
      onPointerDown={touch}
      onLongPress={showMenu}
      {...secondaryClick(showMenu)}
      {...props}
    />
  );
}
