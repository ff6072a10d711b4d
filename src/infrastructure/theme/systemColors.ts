import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export function applySystemColors(scheme: 'light' | 'dark' | null, background: string): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
  void setBackgroundColorAsync(background);
}
