import type { StoredPath } from '../files/contract';

export type Script = 'Latin' | 'Japanese' | 'Chinese' | 'Korean' | 'Devanagari';

export interface TextRecognizer {
  scripts: readonly Script[];
  recognize(jpeg: StoredPath, script: Script): Promise<string>;
}
