import { Asset } from 'expo-asset';

import { FileError, type OutsideFile } from '@/src/infrastructure/files/contract';

export async function bundledFile(asset: number, name: string): Promise<OutsideFile> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new FileError('unreadable', response.statusText);
  const source = await response.blob();
  return { name, size: source.size, source, disposable: false };
}
