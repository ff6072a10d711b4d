import { File } from 'expo-file-system';

import { makeFolder } from '@/src/infrastructure/files/handles';

import { files } from '../files/files';
import { nativeUri } from '../files/location';
import { safeFileName, type OutgoingFile } from './contract';

/** Other apps show the name on disk, so they get a copy under the right one. It lasts until the next of its use. */
export async function namedCopy({ path, name }: OutgoingFile, use: 'share' | 'drag'): Promise<File> {
  const folder = `cache/outgoing/${use}`;
  await files.remove(folder);
  makeFolder(folder);
  // Escaped here, as the library leaves brackets raw and Android refuses those.
  const copy = new File(`${nativeUri(folder)}/${encodeURIComponent(safeFileName(name))}`);
  await new File(nativeUri(path)).copy(copy);
  return copy;
}
