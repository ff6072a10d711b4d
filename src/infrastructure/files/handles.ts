import { Directory, File } from 'expo-file-system';

import { RecentMap } from '@/src/shared/RecentMap';

import type { StoredPath } from './contract';
import { nativeUri } from './location';

const MOST_KEPT = 64;

/** Making one parses its URL in JavaScript, which costs more than the native call that follows. */
function reused<Handle>(Kind: new (uri: string) => Handle) {
  const handles = new RecentMap<StoredPath, Handle>();
  return (path: StoredPath) => {
    const handle = handles.get(path) ?? new Kind(nativeUri(path));
    handles.set(path, handle).keepLatest(MOST_KEPT);
    return handle;
  };
}

/** Never move one: that changes its URI. */
export const fileAt = reused(File);
export const folderAt = reused(Directory);

export const makeFolder = (folder: StoredPath) =>
  folderAt(folder).create({ intermediates: true, idempotent: true });
