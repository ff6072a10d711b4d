import { StyleSheet, View } from 'react-native';

import { BLANK_PAGE, uncropped } from '../../domain/fitting';
import { isContinuous } from '../../domain/scene';
import type { ViewerProps } from './contract';
import type { Motion } from './motion';
import { SheetLayer } from './SheetLayer';
import { positioned } from './Tiles';
import type { ViewState } from './viewState';

interface OverlaysProps {
  motion: Motion;
  state: ViewState;
  render: NonNullable<ViewerProps['renderOverlay']>;
}

/** A layer of its own that moves with the sheets, so that it also covers a natively drawn PDF page. */
export function Overlays({ motion, state: { scene, onScreen, rested }, render }: OverlaysProps) {
  const sheets = scene.sheets.filter((sheet) => sheet.measured && onScreen.includes(sheet.turn));
  return sheets.map((sheet) => (
    <SheetLayer key={sheet.turn} motion={motion} room={scene.room} turn={sheet.turn} hidden={false}>
      {sheet.frames.map((frame) => {
        if (frame.page === BLANK_PAGE) return null;
        const box = uncropped(frame);
        const zoom = isContinuous(scene.room) || sheet === scene.current ? rested.scale : 1;
        return (
          <View key={frame.page} style={[styles.overlay, positioned(box)]}>
            {render({ page: frame.page, size: { width: box.width, height: box.height }, zoom })}
          </View>
        );
      })}
    </SheetLayer>
  ));
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});
