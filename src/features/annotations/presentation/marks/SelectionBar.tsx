import { setStringAsync } from 'expo-clipboard';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { newAnnotation, saveAnnotation } from '../../data/editAnnotations';
import { HIGHLIGHT_COLORS, type Highlight } from '../../domain/annotation';
import { lineRects, quotedText } from '../../domain/selection';
import { HighlightColors } from '../HighlightColors';
import { FloatingBar, FloatingBars } from './FloatingBar';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  bookId: string;
  selection: Selection;
  lift: number;
  onHighlight: (draft: Highlight) => void;
  onClear: () => void;
}

export function SelectionBar({
  bookId,
  selection: { page, text, range },
  lift,
  onHighlight,
  onClear,
}: SelectionBarProps) {
  useDismiss(onClear);
  const dispatch = useAppDispatch();
  const lastColor = useAppSelector((state) => state.appSettings.highlightColor) || HIGHLIGHT_COLORS.yellow;
  const lines = lineRects(text, range);
  const quote = quotedText(text, range);
  const copy = async () => {
    await setStringAsync(quote);
    showToast(t('annotations.selection.copied'));
    onClear();
  };
  const draft = (color: string) => ({
    ...newAnnotation(bookId, page),
    text: quote,
    color,
    rects: lines.map(({ x, y, w, h }) => [x, y, w, h]),
  });
  const highlightIn = (color: string) => {
    dispatch(saveAnnotation(draft(color)));
    dispatch(appSettingsChanged({ highlightColor: color }));
    onClear();
  };
  return (
    <FloatingBars edge={(lines.at(-1)?.y ?? 0) > 0.75 ? 'top' : 'bottom'} lift={lift}>
      <FloatingBar>
        <HighlightColors value={lastColor} onChange={highlightIn} />
      </FloatingBar>
      <FloatingBar>
        <Button
          small
          variant="ghost"
          icon="highlight"
          label={t('annotations.selection.highlight')}
          onPress={() => onHighlight(draft(lastColor))}
        />
        <Button small variant="ghost" icon="copy" label={t('annotations.selection.copy')} onPress={copy} />
        <IconButton icon="close" tone="muted" label={t('annotations.selection.cancel')} onPress={onClear} />
      </FloatingBar>
    </FloatingBars>
  );
}
