import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clipped } from '@/src/infrastructure/drawing/layerStyles';
import { hasNativePdf } from '@/src/infrastructure/nativePdf/NativePdfPages';

import { settingsFor } from '../../data/pages/pictureRequests';
import { pairsPages } from '../../domain/spreads';
import type { ViewerProps } from './contract';
import { LeafView } from './LeafView';
import { Overlays } from './Overlays';
import { RestingPdf } from './RestingPdf';
import { ScreenReaderTarget } from './ScreenReaderTarget';
import { TouchSurface } from './TouchSurface';
import { useBackground } from './useBackground';
import { useSettled } from './useSettled';
import { ViewerController } from './ViewerController';

const SETTLE_MS = 200;

export function Viewer({
  ref,
  file: bookFile,
  format,
  pageCount,
  settings,
  viewport: { width, height },
  landscape,
  initialPlace,
  locked,
  renderOverlay,
  onNavigate,
  onVisiblePages,
  ...pointerListeners
}: ViewerProps) {
  const { scale: pixelRatio } = useWindowDimensions();
  const paired = pairsPages(settings, landscape);
  // Each new arrangement object lays the book out again.
  const arrangement = useMemo(
    () => ({
      viewport: { width, height },
      pixelRatio,
      settings: settingsFor(format, settings),
      pageCount,
      paired,
    }),
    [width, height, pixelRatio, format, settings, pageCount, paired],
  );

  const [controller] = useState(() => new ViewerController(bookFile, arrangement, initialPlace));
  const { file, motion, measures } = controller;
  const state = useSyncExternalStore(controller.state.subscribe, controller.state.get);
  const { scene } = state;

  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(
    () => controller.listen({ onNavigate, onVisiblePages }),
    [controller, onNavigate, onVisiblePages],
  );
  useLayoutEffect(() => () => controller.close(), [controller]);
  useLayoutEffect(() => controller.configure(arrangement), [controller, arrangement]);
  useEffect(() => {
    if (!paired) return;
    const survey = new AbortController();
    void measures.survey(pageCount, survey.signal);
    return () => survey.abort();
  }, [measures, paired, pageCount]);

  // Only the pages on screen follow a filter's slider; their neighbours wait for it to stop.
  const settledViewport = { width: useSettled(width, SETTLE_MS), height: useSettled(height, SETTLE_MS) };
  const settledFilters = useSettled(settings.filters, SETTLE_MS);
  const room = { viewport: settledViewport, pixelRatio, settings };
  const live = { file, measures, room, filters: settings.filters, onReady: controller.onPageReady };
  const settled = { ...live, filters: settledFilters };
  const backgroundColor = useBackground(live, scene.current, settings);

  const leaves = scene.leaves.filter(({ turn }) => !state.landing || state.onScreen.includes(turn));

  return (
    <View style={[clipped, arrangement.viewport, { backgroundColor }]}>
      <ScreenReaderTarget
        spread={scene.current.spread}
        pageCount={pageCount}
        onTurn={controller.turn}
        onMenu={pointerListeners.onMiddleTap}
      />
      <TouchSurface
        controller={controller}
        state={state}
        locked={locked}
        sizeKey={`${settledViewport.width} ${settledViewport.height}`}
        {...pointerListeners}
      >
        {/* Earlier leaves lie on top of later ones. */}
        {leaves.toReversed().map((leaf) => (
          <LeafView
            key={leaf.turn}
            motion={motion}
            source={state.onScreen.includes(leaf.turn) ? live : settled}
            state={state}
            leaf={leaf}
          />
        ))}
        {hasNativePdf && format === 'pdf' && <RestingPdf path={file.path} motion={motion} state={state} />}
        {renderOverlay && <Overlays motion={motion} state={state} render={renderOverlay} />}
      </TouchSurface>
    </View>
  );
}
