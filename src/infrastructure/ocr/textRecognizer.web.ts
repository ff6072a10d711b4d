import type { TextRecognizer } from './contract';

export const textRecognizer: TextRecognizer | null = null;
