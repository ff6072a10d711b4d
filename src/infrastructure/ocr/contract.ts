import type { StoredPath } from '../files/contract';

export const SCRIPTS = ['Latin', 'Japanese', 'Chinese', 'Korean', 'Devanagari'] as const;
export type Script = (typeof SCRIPTS)[number];

export type RecognizeText = (jpeg: StoredPath, script: Script) => Promise<string>;
