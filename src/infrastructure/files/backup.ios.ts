import BlobUtil from 'react-native-blob-util';

import type { StoredPath } from './contract';
import { nativeUri } from './location';

export async function leaveOutOfBackups(folder: StoredPath): Promise<void> {
  // The library puts the scheme back and parses the result as a URL, so the path stays percent-encoded.
  await BlobUtil.ios.excludeFromBackupKey(nativeUri(folder).replace('file://', ''));
}
