import type { Book } from '@/src/features/books/domain/book';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { bookNumbers, byline, namesOf } from '@/src/features/books/presentation/wording';

import { BookTouchable, type BookHandlers } from '../BookTouchable';
import { Accessories } from '../cover/Accessories';
import { Caption, cellRole, cellStyle, CornerNumber, SelectionMark, type CellProps } from './CellParts';

/** Under a narrower cover there is room for the chapter or the volume, and not for both. */
const NARROWEST_WITH_TWO_NUMBERS = 100;

interface CoverCellProps extends CellProps {
  book: Book;
  inSeries: boolean;
  handlers: BookHandlers;
}

export function CoverCell({
  book,
  inSeries,
  width,
  captioned,
  accessories,
  selected,
  handlers,
}: CoverCellProps) {
  const numbers = bookNumbers(book).slice(width < NARROWEST_WITH_TWO_NUMBERS ? -1 : 0);
  const finest = book.chapter ?? book.volume;
  return (
    <BookTouchable
      testID="book-cover"
      {...cellRole(selected)}
      book={book}
      handlers={handlers}
      style={cellStyle(width)}
    >
      <BookCover book={book} width={width}>
        {accessories && selected === undefined && <Accessories book={book} width={width} />}
        {!captioned && finest !== null && <CornerNumber number={finest} />}
        <SelectionMark selected={selected} width={width} />
      </BookCover>
      {captioned && (
        <Caption
          name={namesOf(book, inSeries).name}
          number={numbers.join(' ')}
          rest={byline(book, inSeries)}
        />
      )}
    </BookTouchable>
  );
}
