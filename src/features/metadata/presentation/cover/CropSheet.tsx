import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { confirmDiscard } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { fitInside, WHOLE_PAGE, type Rect, type Size } from '@/src/engine/protocol/values';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { useAnswer } from '@/src/infrastructure/engineClient/useAnswer';
import { t } from '@/src/infrastructure/localization';
import { space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { CropCanvas } from './CropCanvas';

const PICTURE_BOX = { width: 1200, height: 1600 };
const PRESETS = [
  ['whole', WHOLE_PAGE],
  ['left', { ...WHOLE_PAGE, w: 0.5 }],
  ['right', { ...WHOLE_PAGE, x: 0.5, w: 0.5 }],
] as const;

interface CropSheetProps {
  file: BookFile;
  page: number;
  initial: Rect;
  onApply: (rect: Rect) => void;
  onClose: () => void;
}

export function CropSheet({ file, page, initial, onApply, onClose }: CropSheetProps) {
  const { answer: picture, failure } = useAnswer(`${file.hash} ${page}`, (signal) =>
    engineClient.picture(file, { page, box: PICTURE_BOX }, { priority: 'screen', signal }),
  );
  const { short } = useWindowClass();
  const [rect, setRect] = useState(initial);
  const leave = async () => (rect === initial || (await confirmDiscard())) && onClose();
  const [stage, setStage] = useState<Size | null>(null);

  return (
    <Sheet
      list
      title={t('metadata.cover.manual')}
      onClose={leave}
      testID="crop-sheet"
      action={<Button small label={t('common.done')} disabled={!picture} onPress={() => onApply(rect)} />}
    >
      <View style={[styles.body, short && styles.sideBySide]}>
        <View
          testID="crop-stage"
          style={styles.stage}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        >
          {failure ? (
            <EmptyState danger icon="error" title={t('common.cantOpen')} message={t(`cause.${failure}`)} />
          ) : picture && stage ? (
            <CropCanvas
              picture={picture}
              // The handles overhang the page's corners.
              size={fitInside(picture.pageSize, stage, TOUCH_TARGET)}
              rect={rect}
              onChange={setRect}
            />
          ) : (
            <ActivityIndicator aria-hidden />
          )}
        </View>
        <ChipRow style={[styles.presets, short && styles.stacked]}>
          {PRESETS.map(([name, preset]) => (
            <Chip key={name} label={t(`metadata.cover.presets.${name}`)} onPress={() => setRect(preset)} />
          ))}
        </ChipRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stacked: { flexDirection: 'column', paddingRight: space.sm },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  presets: { justifyContent: 'center', paddingBottom: space.sm },
});
