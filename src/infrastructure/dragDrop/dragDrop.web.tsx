import { useEffect, useEffectEvent } from 'react';

import { browserFile } from '../files/browserFile';
import { files } from '../files/files';
import { safeFileName, type OutgoingFile } from '../sharing/contract';
import type { DraggableFile, DragSourceProps, DropAreaProps } from './contract';

/** Takes drops anywhere in the window. */
export function DropArea({ onDrag, onDrop, children }: DropAreaProps) {
  const onEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    const leftWindow = event.type === 'dragleave' && event.relatedTarget === null;
    onDrag(event.type === 'drop' || leftWindow ? 'none' : 'over');
    if (event.type === 'drop') onDrop([...event.dataTransfer.files].map(browserFile));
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
