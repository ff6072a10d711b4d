import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';

import { font } from './scales';

const FACES = {
  [font.regular]: Outfit_400Regular,
  [font.medium]: Outfit_500Medium,
  [font.semibold]: Outfit_600SemiBold,
  [font.bold]: Outfit_700Bold,
  ...MaterialIcons.font,
};

/** True once the bundled fonts have loaded, or failed to: the system's font is better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
