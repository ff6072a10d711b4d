import { StyleSheet, View } from 'react-native';

import { paperIn } from '../../domain/background';
import { isZoomed, START_POSE } from '../../domain/camera';
import { BLANK_PAGE, type Frame } from '../../domain/fitting';
import { grown, overlap, relativeTo, type Box } from '../../domain/geometry';
import { isContinuous, type Leaf } from '../../domain/scene';
import { LeafLayer } from './LeafLayer';
import type { Motion } from './motion';
import { PageFrame } from './PageFrame';
import type { PageSource } from './pageSource';
import { positioned, Veil } from './Tiles';
import { useBackground } from './useBackground';
import { nearBox, type ViewState } from './viewState';

interface LeafViewProps {
  motion: Motion;
  source: PageSource;
  state: ViewState;
  leaf: Leaf;
}

export function LeafView({ motion, source, state, leaf }: LeafViewProps) {
  const { room, current } = state.scene;
  const onScreen = state.onScreen.includes(leaf.turn);
  const underCamera = isContinuous(room) || leaf === current;
  const near = underCamera ? state.near : nearBox(START_POSE, room.viewport);
  const zoom = underCamera && onScreen && isZoomed(state.rested) ? state.rested : null;
  // Where edges fall between device pixels, pages that only touch would show a hairline.
  const lapBy = zoom ? 1 / zoom.scale : Number.isInteger(room.pixelRatio) ? 0 : 1;
  const scrollAxis = isContinuous(room) ? room.settings.axis : null;
  const lapOf = (frame: Frame) => ({
    width: scrollAxis === 'horizontal' || frame !== leaf.frames.at(-1) ? lapBy : 0,
    height: scrollAxis === 'vertical' ? lapBy : 0,
  });
  const backdrop = useBackground(source, leaf, room.settings);

  return (
    <LeafLayer motion={motion} room={room} turn={leaf.turn} hidden={!onScreen} backdrop={backdrop}>
      {leaf.frames.map((frame) =>
        frame.page === BLANK_PAGE ? (
          leaf.measured && (
            <View
              key={frame.page}
              testID={onScreen ? 'page-blank' : undefined}
              style={[styles.untouchable, { backgroundColor: paperIn(source.tone) }, positioned(frame.box)]}
            >
              <Veil tone={source.tone} />
            </View>
          )
        ) : (
          <PageFrame key={frame.page} lap={lapOf(frame)} {...{ source, leaf, frame, onScreen, near, zoom }} />
        ),
      )}
      {state.lit && leaf === current && <Spotlight on={state.lit} within={leaf.box} />}
    </LeafLayer>
  );
}

/** Dims the leaf around a panel: a frame whose borders reach from the leaf's edges to the panel's. */
function Spotlight({ on, within }: { on: Box; within: Box }) {
  const { x, y, width, height } = relativeTo(overlap(grown(on, 2, 2), within) ?? within, within);
  const borders = {
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: within.width - x - width,
    borderBottomWidth: within.height - y - height,
  };
  return (
    <View testID="spotlight" style={[styles.untouchable, styles.spotlight, positioned(within), borders]} />
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  spotlight: { borderColor: 'rgba(0, 0, 0, 0.55)' },
});
