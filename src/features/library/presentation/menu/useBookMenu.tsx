import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { Book } from '@/src/features/books/domain/book';
import { preloadBook } from '@/src/features/reader/data/preloadBook';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import type { BookHandlers } from '../BookTouchable';
import { useOpenSheet } from '../useOpenSheet';
import { BookMenu } from './BookMenu';

/** What a touch on a listed book does. Render `menu` once, anywhere in the screen. */
export function useBookMenu() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const { sheet: bookId, openSheet, closeSheet } = useOpenSheet<string>();
  const open = (book: Book) => {
    Keyboard.dismiss();
    navigation.navigate('Reader', { bookId: book.id });
  };
  const handlers: BookHandlers = {
    onPress: open,
    onTouch: (book) => dispatch(preloadBook(book.id, { width, height })),
    onMenu(book) {
      void impactAsync(ImpactFeedbackStyle.Medium);
      openSheet(book.id);
    },
  };
  const menu = bookId !== null && <BookMenu bookId={bookId} onOpen={open} onClose={closeSheet} />;
  return { handlers, menu };
}
