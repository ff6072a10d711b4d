import { useEffect, useEffectEvent } from 'react';

import type { GrantedFile, GrantedFolder } from '@/src/infrastructure/files/folderContract';

import { browserFile } from '../files/browserFile';
import { files } from '../files/files';
import { safeFileName, type OutgoingFile } from '../sharing/contract';
import type { DraggableFile, DragSourceProps, DropAreaProps } from './contract';

const droppedFile = (entry: FileSystemFileEntry): GrantedFile => ({
  name: entry.name,
  read: () => new Promise<File>((resolve, reject) => entry.file(resolve, reject)).then(browserFile),
});

const droppedFolder = (entry: FileSystemEntry): GrantedFolder => ({
  name: entry.name,
  async children() {
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    const next = () =>
      new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    const entries: FileSystemEntry[] = [];
    for (let batch = await next(); batch.length > 0; batch = await next()) entries.push(...batch);
    return entries.map((child) =>
      child.isDirectory ? droppedFolder(child) : droppedFile(child as FileSystemFileEntry),
    );
  },
});

/** Takes drops anywhere in the window. */
export function DropArea({ onDrag, onDrop, children }: DropAreaProps) {
  const onEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    const leftWindow = event.type === 'dragleave' && event.relatedTarget === null;
    onDrag(event.type === 'drop' || leftWindow ? 'none' : 'over');
    if (event.type !== 'drop') return;
    const items = [...event.dataTransfer.items].map((item) => ({
      entry: item.webkitGetAsEntry(),
      file: item.getAsFile(),
    }));
    onDrop(
      items.flatMap(({ entry, file }) => (file && !entry?.isDirectory ? browserFile(file) : [])),
      items.flatMap(({ entry }) => (entry?.isDirectory ? droppedFolder(entry) : [])),
    );
  });

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => onEvent(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return children;
}

export async function prepareDrag(file: OutgoingFile): Promise<DraggableFile> {
  return { ...file, uri: await files.uri(file.path) };
}

export function DragSource({ file, children }: DragSourceProps) {
  return (
    <div
      draggable
      data-testid="drag-source"
      style={{ cursor: 'grab' }}
      onDragStart={({ dataTransfer }) =>
        dataTransfer.setData('DownloadURL', `${file.mimeType}:${safeFileName(file.name)}:${file.uri}`)
      }
    >
      {children}
    </div>
  );
}
