import { Directory, File } from 'expo-file-system';

import { formatOfName } from '@/src/shared/fileName';

import { FileError, type OutsideFile } from '../files/contract';
import { nativeUri } from '../files/location';
import { temporaryPath } from '../files/paths';
import type { IncomingFile } from './contract';

// Where iOS puts the copy that it makes for us.
const INBOX = /[/-]Inbox\/[^/]+$/;

/** A provider's display name has no getter, but a copy into a folder is made under it. */
async function copyUnderDisplayName(uri: string): Promise<OutsideFile> {
  const folder = new Directory(nativeUri(temporaryPath()));
  folder.create({ intermediates: true });
  await new File(uri).copy(folder);
  const [copy] = folder.list();
  if (!(copy instanceof File)) throw new FileError('unreadable');
  // A provider that streams yields an empty copy, which the ordinary import knows how to redo.
  const source = copy.size === 0 ? uri : copy.uri;
  return { name: copy.name, size: null, source, disposable: source !== uri };
}

function nameIn(uri: string): string {
  const name = new File(uri).name;
  // A document's id is its volume and whole path, such as `primary:Comics/Book.cbz`.
  return uri.startsWith('content:') ? name.replace(/^[\w-]+:|.*\//g, '') : name;
}

export function fileAtUri(uri: string): IncomingFile {
  const name = nameIn(uri);
  if (uri.startsWith('content:') && !formatOfName(name))
    return { name, fetch: () => copyUnderDisplayName(uri) };
  return { name, size: null, source: uri, disposable: uri.startsWith('file:') && INBOX.test(uri) };
}
