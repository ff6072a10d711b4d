import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { Size } from '@/src/engine/protocol/values';
import { takeBitmap } from '@/src/infrastructure/engine/pageBitmaps.web';
import { eighthsFor } from '@/src/shared/reducedJpeg';

import { TileImage, type TileProps } from './TileImage';

/** An `<img>` decodes all of a JPEG, and only when it is painted. A canvas is given just the pixels it shows. */
export function TileView(props: TileProps) {
  return props.tile.jpeg ? <JpegCanvas {...props} {...props.tile.jpeg} /> : <TileImage {...props} />;
}

function paint(canvas: HTMLCanvasElement, bitmap: ImageBitmap | null) {
  // Sized first, or an emptied canvas is filled with as many black pixels as it held.
  canvas.width = bitmap?.width ?? 1;
  canvas.height = bitmap?.height ?? 1;
  canvas.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
}

function JpegCanvas({ tile: { path }, width, height, style, pixelRatio, onLoad, onError }: TileProps & Size) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const eighths = eighthsFor((style.width * pixelRatio) / width);

  const show = useEffectEvent((bitmap: ImageBitmap | null) => {
    if (!bitmap || !canvas.current) return onError();
    paint(canvas.current, bitmap);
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
    const element = canvas.current;
    // Frees the pixels now, and not when the element is collected.
    return () => void (element && paint(element, null));
  }, []);

  return <canvas ref={canvas} width={0} height={0} style={style} />;
}
