import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { OutsideFile } from '@/src/infrastructure/files/contract';

/** Only a browser gives `file`. A file:// URI is a temporary copy that the system made for us. */
function outsideFile(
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

/** Null when the user backs out. */
export async function pickImage(): Promise<OutsideFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  // Android reports the size of the original, not of the compressed copy that it hands over.
  return asset ? outsideFile(asset.fileName ?? '', undefined, asset) : null;
}
