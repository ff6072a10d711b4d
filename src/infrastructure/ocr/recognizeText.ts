import TextRecognition, { type TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';

import { nativeUri } from '../files/location';
import type { RecognizeText } from './contract';

/** Null on a device without the engine. The library has no capability call of its own. */
export const recognizeText: RecognizeText | null = NativeModules.TextRecognition
  ? async (jpeg, script) =>
      (await TextRecognition.recognize(nativeUri(jpeg), script as TextRecognitionScript)).text
  : null;
