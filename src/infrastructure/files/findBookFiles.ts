import type { BookFormat } from '@/src/engine/protocol/values';
import { formatOfName } from '@/src/shared/fileName';
import { inSteps } from '@/src/shared/inSteps';
import { logged } from '@/src/shared/log';
import { compareKeys, naturalKey } from '@/src/shared/text';

import type { GrantedFile, GrantedFolder } from './folderContract';
import { createPacer } from './pacer';

/** A link that leads back to its own folder would otherwise never end. */
const MAX_DEPTH = 32;
const SYSTEM_FOLDER = /^(\.|__MACOSX$|@eaDir$|\$RECYCLE\.BIN$)/;
const SIZES_AT_ONCE = 32;

export interface FoundFile {
  file: GrantedFile;
  /** The folders between the root and the file. */
  parents: readonly string[];
  format: BookFormat;
  /** Null when the provider does not say, or the file cannot be read just now. */
  size: number | null;
}

export const isFolder = (entry: GrantedFile | GrantedFolder) => 'children' in entry;

/** Every file in a folder and its subfolders that is named like a book, in natural order. */
export async function findBookFiles(root: GrantedFolder, signal?: AbortSignal) {
  const found: FoundFile[] = [];
  const unreadable: GrantedFolder[] = [];
  const pace = createPacer();

  async function describe(file: GrantedFile, parents: readonly string[]): Promise<FoundFile[]> {
    const format = formatOfName(file.name);
    if (!format) return [];
    const size = await file.read().then((read) => read.size, logged('Sizing a file', null));
    return [{ file, parents, format, size }];
  }

  async function visit(folder: GrantedFolder, parents: readonly string[]) {
    const listed = await folder.children().catch(logged('Listing a folder', null));
    if (!listed) return void unreadable.push(folder);
    const children = listed
      .map((child) => ({ child, key: naturalKey(child.name) }))
      .sort((a, b) => compareKeys(a.key, b.key))
      .map(({ child }) => child);
    for (const step of inSteps(
      children.flatMap((child) => (isFolder(child) ? [] : child)),
      SIZES_AT_ONCE,
    )) {
      found.push(...(await Promise.all(step.map((file) => describe(file, parents)))).flat());
      await pace();
    }
    for (const child of children.filter(isFolder))
      if (!SYSTEM_FOLDER.test(child.name) && parents.length < MAX_DEPTH && !signal?.aborted)
        await visit(child, [...parents, child.name]);
  }

  await visit(root, []);
  return { found, unreadable };
}
