import { EventEmitter } from 'eventemitter3';

export type DownloadFailure = 'offline' | 'lapsed' | 'gone' | 'replaced' | 'disk-full' | 'refused';

interface CloudEvents {
  progress: [bookId: string, copiedBytes: number];
  failed: [bookId: string, failure: DownloadFailure];
  evicted: [count: number];
  /** The first record is about to be dropped in favour of the second. */
  merged: [droppedId: string, keptId: string];
}

export const cloudEvents = new EventEmitter<CloudEvents>();
