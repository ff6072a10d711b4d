import TextRecognition, { type TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';

import { nativeUri } from '../files/location';
import type { TextRecognizer } from './contract';

/** Null on a device without the engine. The library has no capability call of its own. */
export const textRecognizer: TextRecognizer | null = NativeModules.TextRecognition
  ? {
      scripts: ['Latin', 'Japanese', 'Chinese', 'Korean', 'Devanagari'],
      recognize: async (jpeg, script) =>
        (await TextRecognition.recognize(nativeUri(jpeg), script as TextRecognitionScript)).text,
    }
  : null;
