import type { OutsideFile } from '@/src/infrastructure/files/contract';

/** Only a browser gives `file`. A file:// URI is a temporary copy that the system made for us. */
export function outsideFile(
  name: string,
  size: number | undefined,
  asset: { uri: string; file?: Blob },
): OutsideFile {
  return {
    name,
    size: size ?? null,
    source: asset.file ?? asset.uri,
    disposable: asset.uri.startsWith('file:'),
  };
}
