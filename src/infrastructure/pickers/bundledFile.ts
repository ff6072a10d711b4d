import { Asset } from 'expo-asset';

import type { OutsideFile } from '@/src/infrastructure/files/contract';

/** A file that ships with the app, as if the user had picked it. */
export async function bundledFile(asset: number, name: string): Promise<OutsideFile> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return { name, size: null, source: localUri ?? uri, disposable: false };
}
