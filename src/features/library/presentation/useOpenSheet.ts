import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Which sheet a screen has open. It closes when the screen is left, as it would lie over the next one. */
export function useOpenSheet<Sheet>() {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  useEffect(() => navigation.addListener('blur', () => setSheet(null)), [navigation]);
  const openSheet = (opened: Sheet) => {
    Keyboard.dismiss();
    setSheet(opened);
  };
  return { sheet, openSheet, closeSheet: () => setSheet(null) };
}
