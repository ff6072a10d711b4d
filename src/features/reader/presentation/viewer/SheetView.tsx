import { StyleSheet, View } from 'react-native';

import { PAPER } from '../../domain/background';
import { isZoomed, START_POSE } from '../../domain/camera';
import { BLANK_PAGE, type Frame } from '../../domain/fitting';
import { isContinuous, type Sheet } from '../../domain/scene';
import type { Motion } from './motion';
import { PageFrame } from './PageFrame';
import type { PageSource } from './pageSource';
import { SheetLayer } from './SheetLayer';
import { positioned } from './Tiles';
import { useBackground } from './useBackground';
import { nearBox, type ViewState } from './viewState';

interface SheetViewProps {
  motion: Motion;
  source: PageSource;
  state: ViewState;
  sheet: Sheet;
}

export function SheetView({ motion, source, state, sheet }: SheetViewProps) {
  const { room, current } = state.scene;
  const onScreen = state.onScreen.includes(sheet.turn);
  const underCamera = isContinuous(room) || sheet === current;
  const near = underCamera ? state.near : nearBox(START_POSE, room.viewport);
  const zoom = underCamera && onScreen && isZoomed(state.rested) ? state.rested : null;
  // Where edges fall between device pixels, pages that only touch would show a hairline.
  const lapBy = zoom ? 1 / zoom.scale : Number.isInteger(room.pixelRatio) ? 0 : 1;
  const scrollAxis = isContinuous(room) ? room.settings.axis : null;
  const lapOf = (frame: Frame) => ({
    width: scrollAxis === 'horizontal' || frame !== sheet.frames.at(-1) ? lapBy : 0,
    height: scrollAxis === 'vertical' ? lapBy : 0,
  });
  const backdrop = useBackground(source, sheet, room.settings);

  return (
    <SheetLayer motion={motion} room={room} turn={sheet.turn} hidden={!onScreen} backdrop={backdrop}>
      {sheet.frames.map((frame) =>
        frame.page === BLANK_PAGE ? (
          sheet.measured && (
            <View
              key={frame.page}
              testID={onScreen ? 'page-blank' : undefined}
              style={[styles.blank, positioned(frame.box)]}
            />
          )
        ) : (
          <PageFrame
            key={frame.page}
            lap={lapOf(frame)}
            {...{ source, sheet, frame, onScreen, near, zoom }}
          />
        ),
      )}
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  blank: { backgroundColor: PAPER, pointerEvents: 'none' },
});
