import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COVER_ASPECT } from '@/src/features/books/domain/cover';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space, typeScale } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { cellGeometry, columnRange, columnsFor } from '../../domain/grid';

export const SIDE_MENU_WIDTH = 300;
export const INDEX_WIDTH = 28;
/** Room under a cover for its deepest shadow. */
export const SHADOW_ROOM = 10;
const LARGEST_CAPTION_SCALE = 2;

/** Every measure of the grid, from the window alone, so that the first frame is already right. */
export function useGridLayout() {
  const dispatch = useAppDispatch();
  const { width, height, wide, fontScale } = useWindowClass();
  const { left, right } = useSafeAreaInsets();
  const chosenColumns = useAppSelector((state) => state.appSettings.gridColumns);
  const chosenWidth = useAppSelector((state) => state.appSettings.gridColumnsWidth);
  const indexLabels = useAppSelector((state) => state.appSettings.indexLabels);

  const gridWidth = width - left - right - (wide ? SIDE_MENU_WIDTH : 0);
  const columns = columnsFor({ columns: chosenColumns, width: chosenWidth }, gridWidth, { width, height });
  const cell = cellGeometry(gridWidth - space.lg - (indexLabels ? INDEX_WIDTH : space.lg), columns);
  const captionLines = typeScale.note.lineHeight + typeScale.caption.lineHeight;
  const captionHeight = cell.captioned
    ? captionLines * Math.min(fontScale, LARGEST_CAPTION_SCALE) + space.sm
    : 0;
  return {
    ...cell,
    gridWidth,
    columns,
    rowHeight: Math.round(cell.coverWidth / COVER_ASPECT + SHADOW_ROOM + captionHeight + cell.gap / 2),
    range: columnRange({ width, height }),
    chooseColumns: (gridColumns: number) =>
      dispatch(appSettingsChanged({ gridColumns, gridColumnsWidth: gridWidth })),
  };
}
