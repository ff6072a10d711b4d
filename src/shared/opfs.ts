/** Paths in the browser's private file system, for the web build and its worker. */

let root: Promise<FileSystemDirectoryHandle> | undefined;

export async function opfsFolder(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await (root ??= navigator.storage.getDirectory());
  for (const name of path.split('/').filter(Boolean))
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function opfsHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const nameStart = path.lastIndexOf('/') + 1;
  const folder = await opfsFolder(path.slice(0, nameStart), create);
  return folder.getFileHandle(path.slice(nameStart), { create });
}

export const opfsFile = async (path: string): Promise<File> => (await opfsHandle(path)).getFile();

export function nullIfAbsent(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}
