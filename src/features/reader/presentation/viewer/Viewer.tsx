import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clipped } from '@/src/infrastructure/drawing/layerStyles';
import { drawsRestingPages } from '@/src/infrastructure/nativePdf/NativePdfPages';

import { settingsFor } from '../../data/pages/pictureRequests';
import type { Insets } from '../../domain/fitting';
import { pairsPages } from '../../domain/spreads';
import type { ViewerProps } from './contract';
import { LeafView } from './LeafView';
import { Overlays } from './Overlays';
import { RestingPdf } from './RestingPdf';
import { ScreenReaderTarget } from './ScreenReaderTarget';
import { TouchSurface } from './TouchSurface';
import { useBackground } from './useBackground';
import { useRegionsAhead } from './useRegionsAhead';
import { useSettled } from './useSettled';
import { ViewerController } from './ViewerController';

const SETTLE_MS = 200;
const PAGE_GAP = 8;

/** Read once for each shape of window, so that the status bar's coming and going moves no page. */
function useUnsafeEdges(landscape: boolean): Insets {
  const { top, bottom } = useSafeAreaInsets();
  const [edges, setEdges] = useState({ top, bottom, landscape });
  if (edges.landscape !== landscape || top > edges.top + STATUS_BAR_HEIGHT)
    setEdges({ top, bottom, landscape });
  return edges;
}

const STATUS_BAR_HEIGHT = 30;

export function Viewer({
  ref,
  file: bookFile,
  format,
  pageCount,
  strips,
  settings: chosen,
  tone,
  viewport: { width, height },
  landscape,
  initialPlace,
  locked,
  renderOverlay,
  onNavigate,
  onSight,
  onByPanel,
  onPastEnd,
  ...pointerListeners
}: ViewerProps) {
  const { scale: pixelRatio } = useWindowDimensions();
  const unsafe = useUnsafeEdges(landscape);
  const paired = pairsPages(chosen, landscape);
  // Each new arrangement object lays the book out again.
  const arrangement = useMemo(
    () => ({
      viewport: { width, height },
      settings: settingsFor(format, chosen, tone),
      split: chosen.splitWide && !landscape,
      // Slices of a comic must join without a seam.
      gap: format === 'pdf' ? PAGE_GAP : 0,
      ...{ pixelRatio, pageCount, paired, strips, unsafe },
    }),
    [width, height, pixelRatio, format, chosen, tone, pageCount, paired, landscape, strips, unsafe],
  );
  const { settings } = arrangement;

  const [controller] = useState(() => new ViewerController(bookFile, arrangement, initialPlace));
  const { file, motion, measures } = controller;
  const state = useSyncExternalStore(controller.state.subscribe, controller.state.get);
  const { scene } = state;

  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(
    () => controller.listen({ onNavigate, onSight, onByPanel, onPastEnd }),
    [controller, onNavigate, onSight, onByPanel, onPastEnd],
  );
  useLayoutEffect(() => () => controller.close(), [controller]);
  useLayoutEffect(() => controller.configure(arrangement), [controller, arrangement]);
  useEffect(() => {
    const survey = new AbortController();
    void controller.measures.survey({ pageCount, paired }, controller.place.page, survey.signal);
    return () => survey.abort();
  }, [controller, paired, pageCount]);
  useRegionsAhead(measures, state);

  // Only the pages on screen follow a filter's slider; their neighbours wait for it to stop.
  const settledViewport = { width: useSettled(width, SETTLE_MS), height: useSettled(height, SETTLE_MS) };
  const settledFilters = useSettled(settings.filters, SETTLE_MS);
  const room = { ...arrangement, viewport: settledViewport };
  const live = { file, measures, room, tone, filters: settings.filters, onReady: controller.onPageReady };
  const settled = { ...live, filters: settledFilters };
  const backgroundColor = useBackground(live, scene.current, settings);

  const leaves = scene.leaves.filter(({ turn }) => !state.landing || state.onScreen.includes(turn));

  return (
    <View style={[clipped, arrangement.viewport, { backgroundColor }]}>
      <ScreenReaderTarget
        spread={scene.current.spread}
        pageCount={pageCount}
        onTurn={controller.goOn}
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
        {drawsRestingPages && format === 'pdf' && tone === 'normal' && (
          <RestingPdf {...{ measures, motion, state }} path={file.path} />
        )}
        {renderOverlay && <Overlays motion={motion} state={state} render={renderOverlay} />}
      </TouchSurface>
    </View>
  );
}
