import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { Size } from '@/src/engine/protocol/values';
import { takeBitmap } from '@/src/infrastructure/engine/pageBitmaps.web';
import { eighthsFor } from '@/src/shared/reducedJpeg';

import { releaseCanvas, showBitmap } from './canvases.web';
import { TileImage, type TileProps } from './TileImage';

/** An `<img>` decodes all of a JPEG, and only when it is painted. A canvas is given just the pixels it shows. */
export function TileView(props: TileProps) {
  return props.tile.jpeg ? <JpegCanvas {...props} {...props.tile.jpeg} /> : <TileImage {...props} />;
}

function JpegCanvas({ tile: { path }, width, height, style, pixelRatio, onLoad, onError }: TileProps & Size) {
  const frame = useRef<HTMLDivElement>(null);
  const eighths = eighthsFor((style.width * pixelRatio) / width);

  const show = useEffectEvent((bitmap: ImageBitmap | null) => {
    if (!bitmap || !frame.current) return onError();
    showBitmap(frame.current, bitmap);
    onLoad();
  });

  useLayoutEffect(() => {
    let wanted = true;
    const decoding = takeBitmap(path, { width, height }, eighths);
    // At once if it can be, or the page would miss this frame.
    if (decoding instanceof ImageBitmap) show(decoding);
    else void decoding.then((bitmap) => (wanted ? show(bitmap) : bitmap?.close()));
    return () => void (wanted = false);
  }, [path, width, height, eighths]);

  useLayoutEffect(() => {
    const element = frame.current;
    return () => releaseCanvas(element);
  }, []);

  return <div ref={frame} style={style} />;
}
