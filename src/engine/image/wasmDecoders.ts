import { logError } from '@/src/shared/log';

import type { AssetLoader } from '../byteSource';
import type { ImageFormat } from '../protocol/calls';

/** A decoder is started for one image and then let go, because a WASM heap never shrinks. */
type Decoder = (code: WebAssembly.Module, bytes: ArrayBuffer) => Promise<ImageData | null>;

const DECODERS: Partial<Record<ImageFormat, Decoder>> = {
  async jxl(code, bytes) {
    const { default: start } = await import('@jsquash/jxl/codec/dec/jxl_dec.js');
    return (await start(instantiating(code))).decode(bytes);
  },

  async avif(code, bytes) {
    const { default: start } = await import('@jsquash/avif/codec/dec/avif_dec.js');
    return (await start(instantiating(code))).decode(bytes, 8);
  },

  async heif(code, bytes) {
    const { default: start } = await import('libheif-js/libheif-wasm/libheif.js');
    const heif = start(instantiating(code));
    const context = heif.heif_context_alloc();
    heif.heif_context_read_from_memory(context, bytes);
    const decoded: { channels?: HeifPlane[] } = await heif.heif_js_decode_image2(
      heif.heif_js_context_get_primary_image_handle(context),
      heif.heif_colorspace.heif_colorspace_RGB,
      heif.heif_chroma.heif_chroma_interleaved_RGBA,
    );
    return decoded.channels?.[0] ? withoutRowPadding(decoded.channels[0]) : null;
  },
};

const compiled = new Map<ImageFormat, Promise<WebAssembly.Module>>();

/** Null when there is no such decoder, or it cannot read the image. */
export async function decodeWithWasm(format: ImageFormat, blob: Blob, loadAsset: AssetLoader) {
  const decode = DECODERS[format];
  if (!decode) return null;
  const code =
    compiled.get(format) ??
    loadAsset(`${format}.wasm`).then((bytes) => WebAssembly.compile(bytes as Uint8Array<ArrayBuffer>));
  compiled.set(format, code);
  code.catch((error: unknown) => {
    logError('Starting an image decoder', error);
    compiled.delete(format);
  });
  return decode(await code, await blob.arrayBuffer());
}

function instantiating(code: WebAssembly.Module) {
  return {
    locateFile: (name: string) => name,
    instantiateWasm(imports: WebAssembly.Imports, ready: (instance: WebAssembly.Instance) => void) {
      const instance = new WebAssembly.Instance(code, imports);
      ready(instance);
      return instance.exports;
    },
  };
}

interface HeifPlane {
  data: Uint8Array;
  width: number;
  height: number;
  stride: number;
}

function withoutRowPadding({ data, width, height, stride }: HeifPlane): ImageData {
  const image = new ImageData(width, height);
  for (let y = 0; y < height; y++)
    image.data.set(data.subarray(y * stride, y * stride + width * 4), y * width * 4);
  return image;
}
