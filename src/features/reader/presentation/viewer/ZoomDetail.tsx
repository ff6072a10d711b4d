import { useState } from 'react';

import type { PagePicture } from '@/src/engine/protocol/calls';

import { pictureRequest } from '../../data/pages/pictureRequests';
import { visibleBox, type Pose } from '../../domain/camera';
import { uncropped, type Frame } from '../../domain/fitting';
import { fractionOf, grown, overlap, relativeTo } from '../../domain/geometry';
import type { PageSource } from './pageSource';
import { Paper, Tiles } from './Tiles';
import { usePicture } from './usePicture';

interface ZoomDetailProps {
  source: PageSource;
  frame: Frame;
  strip: boolean;
  pose: Pose;
}

/** In screens around what is visible, so that a little panning stays sharp. A strip is scrolled further. */
const MARGIN = 0.15;
const STRIP_MARGIN = 2;

/** The visible part of a zoomed page, drawn again at the screen's own resolution. */
export function ZoomDetail({ source, frame, strip, pose }: ZoomDetailProps) {
  const { file, room, filters, tone } = source;
  const whole = uncropped(frame);
  const visible = visibleBox(pose, room.viewport);
  const around = grown(visible, MARGIN * visible.width, (strip ? STRIP_MARGIN : MARGIN) * visible.height);
  const wanted = overlap(around, frame.box);
  const pixels = (points: number) => Math.ceil(points * pose.scale * room.pixelRatio);
  const request = wanted && {
    ...pictureRequest(
      frame.page,
      { width: pixels(wanted.width), height: pixels(wanted.height) },
      filters,
      tone,
    ),
    region: fractionOf(whole, wanted),
  };
  const { picture, attempt, failure, onUnloadable } = usePicture(file, request, 'screen');
  const [loaded, setLoaded] = useState<PagePicture>();
  if (!picture || failure) return null;
  // The unzoomed picture would show through a half-transparent page, and darken it.
  const seeThrough = loaded?.tiles.some(({ header }) => header.format !== 'jpeg');
  // The last sharp picture stays until the next has loaded, or each pan would end in a blur.
  const layers = new Map(
    [loaded ?? picture, picture].map((each) => [`${each.tiles[0]?.path} ${attempt}`, each]),
  );
  return (
    <>
      {seeThrough && <Paper tone={tone} />}
      {[...layers].map(([key, layer]) => (
        <Tiles
          key={key}
          tiles={layer.tiles}
          page={relativeTo(whole, frame.box)}
          pixelRatio={room.pixelRatio}
          magnified={pose.scale}
          onLoad={() => layer === picture && setLoaded(layer)}
          onError={onUnloadable}
        />
      ))}
    </>
  );
}
