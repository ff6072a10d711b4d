import { StyleSheet, View } from 'react-native';

import { BLANK_PAGE, uncropped } from '../../domain/fitting';
import { isContinuous } from '../../domain/scene';
import type { ViewerProps } from './contract';
import { LeafLayer } from './LeafLayer';
import type { Motion } from './motion';
import { positioned } from './Tiles';
import type { ViewState } from './viewState';

interface OverlaysProps {
  motion: Motion;
  state: ViewState;
  render: NonNullable<ViewerProps['renderOverlay']>;
}

/** A layer of its own that moves with the leaves, so that it also covers a natively drawn PDF page. */
export function Overlays({ motion, state: { scene, onScreen, rested }, render }: OverlaysProps) {
  const leaves = scene.leaves.filter((leaf) => leaf.measured && onScreen.includes(leaf.turn));
  return leaves.map((leaf) => (
    <LeafLayer key={leaf.turn} motion={motion} room={scene.room} turn={leaf.turn} hidden={false}>
      {leaf.frames.map((frame) => {
        if (frame.page === BLANK_PAGE) return null;
        const box = uncropped(frame);
        const zoom = isContinuous(scene.room) || leaf === scene.current ? rested.scale : 1;
        return (
          <View key={frame.page} style={[styles.overlay, positioned(box)]}>
            {render({ page: frame.page, size: { width: box.width, height: box.height }, zoom })}
          </View>
        );
      })}
    </LeafLayer>
  ));
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});
