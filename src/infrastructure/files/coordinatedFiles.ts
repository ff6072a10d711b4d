import { requireOptionalNativeModule } from 'expo';

import type { ListedChild } from './folderContract';

export interface BookmarkedFolder {
  uri: string;
  bookmark: string;
}

interface CoordinatedFiles {
  pickFolder(): Promise<BookmarkedFolder | null | undefined>;
  resolve(bookmark: string): Promise<BookmarkedFolder>;
  list(folder: string): Promise<Omit<ListedChild, 'uri'>[]>;
  /** Waits for a cloud file to download. */
  copy(source: string, target: string): Promise<void>;
  cancel(target: string): void;
}

/** The app's own iOS module, from modules/apple-services. Null on Android, and in a build without it. */
export const coordinatedFiles = requireOptionalNativeModule<CoordinatedFiles>('CoordinatedFiles');
