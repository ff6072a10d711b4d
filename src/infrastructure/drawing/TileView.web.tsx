import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { eighthsFor, type StillImage } from '@/src/shared/decoding';

import { takeBitmap } from '../engineClient/pageBitmaps';
import { releaseCanvas, showBitmap } from './canvases.web';
import { TileImage, type TileProps } from './TileImage';

/** An `<img>` decodes a whole picture, and only when it is painted. A canvas gets just the pixels it shows. */
export function TileView(props: TileProps) {
  return props.tile.still ? <TileCanvas {...props} {...props.tile.still} /> : <TileImage {...props} />;
}

function TileCanvas({
  tile: { path },
  format,
  width,
  height,
  style,
  pixelRatio,
  onLoad,
  onError,
}: TileProps & StillImage) {
  const frame = useRef<HTMLDivElement>(null);
  const eighths = eighthsFor((style.width * pixelRatio) / width);

  const show = useEffectEvent((bitmap: ImageBitmap | null) => {
    if (!bitmap || !frame.current) return onError();
    showBitmap(frame.current, bitmap);
    onLoad();
  });

  useLayoutEffect(() => {
    let wanted = true;
    const decoding = takeBitmap(path, { format, width, height }, eighths);
    // At once if it can be, or the page would miss this frame.
    if (decoding instanceof ImageBitmap) show(decoding);
    else void decoding.then((bitmap) => (wanted ? show(bitmap) : bitmap?.close()));
    return () => void (wanted = false);
  }, [path, format, width, height, eighths]);

  useLayoutEffect(() => {
    const element = frame.current;
    return () => releaseCanvas(element);
  }, []);

  return <div ref={frame} style={style} />;
}
