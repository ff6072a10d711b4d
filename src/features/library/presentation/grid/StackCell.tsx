import { Touchable } from '@/components/ui/Touchable';
import { countFinished, nextToRead } from '@/src/features/books/domain/series';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { seriesProgress } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';

import type { Stack } from '../../domain/stacks';
import { Accessories } from '../cover/Accessories';
import { Caption, cellRole, cellStyle, CornerNumber, SelectionMark, type CellProps } from './CellParts';

export function StackCell({
  stack,
  width,
  captioned,
  accessories,
  selected,
  onPress,
}: CellProps & { stack: Stack; onPress: (stack: Stack) => void }) {
  const { series } = stack;
  const next = nextToRead(series);
  const progress = seriesProgress(series);
  return (
    <Touchable
      testID="series-cover"
      {...cellRole(selected)}
      aria-label={t('library.series.label', { name: series.name, progress })}
      onPress={() => onPress(stack)}
      style={cellStyle(width)}
    >
      <BookCover stacked book={next} width={width}>
        {accessories && selected === undefined && <Accessories book={next} width={width} />}
        {!captioned && <CornerNumber number={`${countFinished(series)}/${series.members.length}`} />}
        <SelectionMark selected={selected} width={width} />
      </BookCover>
      {captioned && <Caption name={series.name} number={progress} />}
    </Touchable>
  );
}
