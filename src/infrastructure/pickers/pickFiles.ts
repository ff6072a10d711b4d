import { getDocumentAsync } from 'expo-document-picker';

import type { OutsideFile } from '@/src/infrastructure/files/contract';

import { outsideFile } from './outsideFile';

/** Empty when the user backs out. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<OutsideFile[]> {
  const { assets } = await getDocumentAsync({
    // CBZ and CBR have no dependable type, so books are told by their bytes afterwards.
    type: '*/*',
    multiple,
    // The picker's own copy blocks the UI thread, and one failure would lose the whole selection.
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map((asset) => outsideFile(asset.name, asset.size, asset));
}
