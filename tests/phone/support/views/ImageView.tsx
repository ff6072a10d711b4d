import { readFile } from 'node:fs/promises';

import { createElement, useEffect, useEffectEvent } from 'react';
import sharp from 'sharp';

import { device } from '../device';
import { isAndroid } from '../disk';

/** Android refuses to draw a larger bitmap. */
const MAX_DECODED_BYTES = 100 * 1024 ** 2;

/** Accepts only what every supported phone of the platform decodes: HEIF on iOS alone, and no JPEG XL. */
export async function decode(uri: string, atFullSize = false) {
  const image = sharp(await readFile(device.pathOf(uri)), { failOn: 'error' });
  const { autoOrient: size, compression } = await image.metadata();
  if (compression === 'hevc' && isAndroid) throw new Error('No decoder for HEIF');
  if (isAndroid && atFullSize && size.width * size.height * 4 > MAX_DECODED_BYTES)
    throw new Error('The bitmap is too large to draw');
  // sharp reads a HEIF's header, but not its pixels.
  if (compression !== 'hevc') await image.resize(8, 8).raw().toBuffer();
  return size;
}

/** The native half of expo-image. It really decodes its file before it reports a load. */
export function ImageView(props) {
  const uri = props.source?.[0]?.uri;
  // Any other picture is decoded down to its view's size.
  const atFullSize = props.allowDownscaling === false || ['fill', 'none'].includes(props.contentFit);
  const report = useEffectEvent((event: string, nativeEvent: object) => props[event]?.({ nativeEvent }));
  useEffect(() => {
    if (!uri?.includes('://')) return;
    let shown = true;
    device.process.events.emit('imageMounted');
    decode(uri, atFullSize).then(
      (size) => {
        if (!shown) return;
        report('onLoad', { cacheType: 'none', source: { url: uri, ...size } });
        report('onDisplay', {});
      },
      (error) => shown && report('onError', { error: error.message }),
    );
    return () => void (shown = false);
  }, [uri, atFullSize]);
  return createElement('ExpoImage', { ...props, uri });
}
