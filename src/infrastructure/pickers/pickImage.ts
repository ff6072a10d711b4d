import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { OutsideFile } from '@/src/infrastructure/files/contract';

import { outsideFile } from './outsideFile';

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
