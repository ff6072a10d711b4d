import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/src/engine/protocol/values';
import { hasPager } from '@/src/infrastructure/pager/Pager';

import { pictureRequest } from '../../data/pages/pictureRequests';
import type { Pose } from '../../domain/camera';
import { pictureBox, uncropped, type Frame } from '../../domain/fitting';
import { relativeTo, type Box } from '../../domain/geometry';
import type { Leaf } from '../../domain/scene';
import { PageFailure, PageWaiting } from './PageNotices';
import type { PageSource } from './pageSource';
import { Paper, positioned, Tiles, tilesNear, Veil } from './Tiles';
import { usePicture } from './usePicture';
import { ZoomDetail } from './ZoomDetail';

interface PageFrameProps {
  source: PageSource;
  leaf: Leaf;
  frame: Frame;
  onScreen: boolean;
  near: Box;
  /** How far the picture runs on past the frame's right and bottom edges, under the page next to it. */
  lap: Size;
  /** The camera at rest, if this page is zoomed. */
  zoom: Pose | null;
}

const FRAMES_TO_DRAW = 3;

function afterFrames(count: number, act: () => void): () => void {
  const wait = (left: number) => {
    frame = requestAnimationFrame(() => (left > 1 ? wait(left - 1) : act()));
  };
  let frame = 0;
  wait(count);
  return () => cancelAnimationFrame(frame);
}

export function PageFrame({ source, leaf, frame, onScreen, near, lap, zoom }: PageFrameProps) {
  const { file, measures, room, filters, tone, onReady } = source;
  const { page } = frame;
  const { trimming } = leaf;
  const priority = onScreen ? 'screen' : 'neighbour';

  useEffect(() => {
    if (!trimming) return;
    const job = new AbortController();
    void measures.findContent(page, { priority, signal: job.signal });
    return () => job.abort();
  }, [measures, page, priority, trimming]);

  const box = pictureBox(room, leaf.sizing, leaf.frames.length > 1, frame.crop);
  const request = trimming ? null : pictureRequest(page, box, filters, tone);
  const { picture, attempt, failure, retry, onUnloadable } = usePicture(file, request, priority, (outcome) =>
    measures.learnSize(page, outcome?.pageSize ?? null),
  );

  const whole = uncropped(frame);
  const tiles = picture ? tilesNear(picture, whole, near) : [];
  const [loaded, setLoaded] = useState<string[]>([]);
  const [shown, setShown] = useState(false);
  if (!shown && leaf.measured && tiles.length > 0 && tiles.every(({ path }) => loaded.includes(path)))
    setShown(true);

  const ready = shown || failure !== null;
  useEffect(() => {
    if (!ready) return;
    // A loaded picture has yet to be drawn, and work on its neighbours would slow that.
    return afterFrames(FRAMES_TO_DRAW, onReady);
  }, [ready, onReady]);

  if (failure) {
    return <PageFailure page={page} cause={failure} box={frame.box} onScreen={onScreen} onRetry={retry} />;
  }
  return (
    <>
      {!shown && onScreen && <PageWaiting page={page} box={frame.box} />}
      <View
        testID={shown && onScreen ? `page-${page}` : undefined}
        collapsable={false}
        style={[styles.frame, positioned(frame.box), !shown && styles.unshown]}
      >
        <Paper tone={tone} />
        <View style={[styles.window, { right: -lap.width, bottom: -lap.height }]}>
          <Tiles
            key={attempt}
            tiles={tiles}
            page={{
              ...relativeTo(whole, frame.box),
              width: whole.width + lap.width,
              height: whole.height + lap.height,
            }}
            pixelRatio={room.pixelRatio}
            onLoad={(path) => shown || setLoaded((before) => [...before, path])}
            onError={onUnloadable}
          />
          {zoom && shown && <ZoomDetail source={source} frame={frame} strip={leaf.strip} pose={zoom} />}
          <Veil tone={tone} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The pager lies beneath the pages, and needs the touches that land on them.
  frame: { pointerEvents: hasPager ? 'none' : 'box-only' },
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  unshown: { opacity: 0 },
});
