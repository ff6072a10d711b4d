import type { PropsWithChildren } from 'react';

import type { GrantedFolder } from '@/src/infrastructure/files/folderContract';

import type { OutsideFile } from '../files/contract';

/** Whether files are being dragged, and whether letting go now would drop them. */
export type DragState = 'none' | 'nearby' | 'over';

export interface DropAreaProps extends PropsWithChildren {
  onDrag: (state: DragState) => void;
  onDrop: (files: OutsideFile[], folders?: GrantedFolder[]) => void;
}

export interface DraggableFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DragSourceProps extends PropsWithChildren {
  file: DraggableFile;
}
