import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { cachedBlob } from '@/src/infrastructure/engineClient/cachedBlobs.web';
import { takeBitmap } from '@/src/infrastructure/engineClient/pageBitmaps.web';
import { eighthsFor, isStill } from '@/src/shared/decoding';
import { logError } from '@/src/shared/log';

import { releaseCanvas, showBitmap } from './canvases.web';
import type { TileProps } from './contract';

/** An `<img>` decodes a whole picture, and only when it is painted. A canvas gets just the pixels it shows. */
export function TileView(props: TileProps) {
  return isStill(props.tile.header) ? <TileCanvas {...props} /> : <TileImage {...props} />;
}

function TileImage({ tile: { path }, style, onLoad, onError }: TileProps) {
  const [url, setUrl] = useState<string>();
  const fail = useEffectEvent((error: unknown) => {
    logError('Reading a cached page', error);
    onError?.();
  });
  useEffect(() => {
    let wanted = true;
    cachedBlob(path).then(
      (blob) => wanted && setUrl(URL.createObjectURL(blob)),
      (error) => fail(error),
    );
    return () => void (wanted = false);
  }, [path]);
  useEffect(() => (url ? () => URL.revokeObjectURL(url) : undefined), [url]);
  return url && <img src={url} alt="" draggable={false} {...{ style, onLoad, onError }} />;
}

function TileCanvas({ tile, style, onLoad, onError }: TileProps) {
  const frame = useRef<HTMLDivElement>(null);
  const eighths = eighthsFor((style.width * devicePixelRatio) / tile.header.size.width);
  const decode = useEffectEvent(() => takeBitmap(tile, eighths));

  const show = useEffectEvent((bitmap: ImageBitmap | null) => {
    if (!bitmap || !frame.current) return onError?.();
    showBitmap(frame.current, bitmap);
    onLoad?.();
  });

  useLayoutEffect(() => {
    let wanted = true;
    const decoding = decode();
    // At once if it can be, or the page would miss this frame.
    if (decoding instanceof ImageBitmap) show(decoding);
    else void decoding.then((bitmap) => (wanted ? show(bitmap) : bitmap?.close()));
    return () => void (wanted = false);
  }, [tile.path, eighths]);

  useLayoutEffect(() => {
    const element = frame.current;
    return () => releaseCanvas(element);
  }, []);

  return <div ref={frame} style={style} />;
}
