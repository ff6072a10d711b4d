import type { OutsideFile } from '../files/contract';

/** The second form is a file whose real name is known only once it has been copied out of another app. */
export type IncomingFile = OutsideFile | { name: string; fetch: () => Promise<OutsideFile> };

/** Imports the files, and says of each whether the library now holds it whole. */
export type Deliver = (files: IncomingFile[], way: 'opened' | 'copied') => Promise<boolean[]>;

/** Passes on every file that reaches the app from outside, until the returned function is called. */
export type WatchIncoming = (deliver: Deliver) => () => void;
