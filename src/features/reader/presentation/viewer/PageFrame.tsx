import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPager } from '@/src/infrastructure/pager/Pager';

import { pictureRequest } from '../../data/pages/pictureRequests';
import { PAPER } from '../../domain/background';
import type { Pose } from '../../domain/camera';
import { pictureBox, uncropped, type Frame } from '../../domain/fitting';
import { relativeTo, type Box } from '../../domain/geometry';
import type { Sheet } from '../../domain/scene';
import { PageFailure, PageWaiting } from './PageNotices';
import type { PageSource } from './pageSource';
import { positioned, Tiles, tilesNear } from './Tiles';
import { usePicture } from './usePicture';
import { ZoomDetail } from './ZoomDetail';

interface PageFrameProps {
  source: PageSource;
  sheet: Sheet;
  frame: Frame;
  onScreen: boolean;
  near: Box;
  /** The camera at rest, if this page is zoomed. */
  zoom: Pose | null;
}

export function PageFrame({ source, sheet, frame, onScreen, near, zoom }: PageFrameProps) {
  const { file, measures, room, filters } = source;
  const { page } = frame;
  const { trimming } = sheet;
  const priority = onScreen ? 'screen' : 'neighbour';

  useEffect(() => {
    if (!trimming) return;
    const job = new AbortController();
    void measures.findContent(page, { priority, signal: job.signal });
    return () => job.abort();
  }, [measures, page, priority, trimming]);

  const box = pictureBox(room, sheet.sizing, sheet.frames.length > 1, frame.crop);
  const request = trimming ? null : pictureRequest(page, box, filters);
  const { picture, attempt, failure, retry, onUnloadable } = usePicture(file, request, priority, (outcome) =>
    measures.learnSize(page, outcome?.pageSize ?? null),
  );

  const whole = uncropped(frame);
  const tiles = picture ? tilesNear(picture, whole, near) : [];
  const [loaded, setLoaded] = useState<string[]>([]);
  const [shown, setShown] = useState(false);
  if (!shown && sheet.measured && tiles.length > 0 && tiles.every(({ uri }) => loaded.includes(uri)))
    setShown(true);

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
        <Tiles
          key={attempt}
          tiles={tiles}
          page={relativeTo(whole, frame.box)}
          pixelRatio={room.pixelRatio}
          onLoad={(uri) => shown || setLoaded((before) => [...before, uri])}
          onError={onUnloadable}
        />
        {zoom && shown && <ZoomDetail source={source} frame={frame} strip={sheet.strip} pose={zoom} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The pager lies beneath the pages, and needs the touches that land on them.
  frame: { overflow: 'hidden', backgroundColor: PAPER, pointerEvents: hasPager ? 'none' : 'auto' },
  unshown: { opacity: 0 },
});
