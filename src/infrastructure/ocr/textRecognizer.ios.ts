import { requireOptionalNativeModule } from 'expo';

import { nativeUri } from '../files/location';
import type { Script, TextRecognizer } from './contract';

interface VisionText {
  recognize(picture: string, languages: string[]): Promise<string>;
}

const vision = requireOptionalNativeModule<VisionText>('VisionText');

const LANGUAGES = new Map<Script, string[]>([
  ['Latin', ['en-US', 'fr-FR', 'de-DE', 'es-ES', 'it-IT', 'pt-BR']],
  ['Japanese', ['ja-JP']],
  ['Chinese', ['zh-Hans', 'zh-Hant']],
  ['Korean', ['ko-KR']],
]);

export const textRecognizer: TextRecognizer | null = vision && {
  scripts: [...LANGUAGES.keys()],
  recognize: (jpeg, script) => vision.recognize(nativeUri(jpeg), LANGUAGES.get(script) ?? []),
};
