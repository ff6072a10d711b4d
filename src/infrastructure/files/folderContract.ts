import type { OutsideFile } from './contract';

/** What is stored about a folder that the user has let the app read. */
export interface FolderGrant {
  /** The folder's URI on a phone; in a browser, the key of its stored handle. */
  location: string;
  /** Empty where the system does not tell. */
  name: string;
}

export interface GrantedFile {
  name: string;
  read(): Promise<Pick<OutsideFile, 'source' | 'size'>>;
}

export interface GrantedFolder {
  name: string;
  /** Rejects if the folder cannot be read. */
  children(): Promise<(GrantedFile | GrantedFolder)[]>;
}

/** Read-only access to a folder outside the app. */
export interface FolderAccess {
  /** False in a browser that has no folder picker. */
  available: boolean;
  /** Whether a read that needs the network gives up by itself without one, so that it is safe to try. */
  failsWhenOffline: boolean;
  /** Null when the user backs out. */
  pick(): Promise<FolderGrant | null>;
  /** For reading now, with no grant to keep. Null when the user backs out. */
  pickOnce(): Promise<GrantedFolder | null>;
  /** Null once the grant has lapsed or the folder is gone. */
  open(grant: FolderGrant): Promise<GrantedFolder | null>;
}

export interface ListedChild {
  name: string;
  uri: string;
  isFolder: boolean;
  /** 0 when the provider does not know. */
  size: number;
}

/** What a phone's system does for `FolderAccess`. */
export interface SystemFolders {
  /** Resolves to the folder's URI, or to null when the user backs out. */
  pick(): Promise<string | null>;
  /** The URI that a folder picked on any launch has on this one. */
  regain(picked: string): Promise<string>;
  list(uri: string): Promise<ListedChild[]>;
}
