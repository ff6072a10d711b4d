import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { EngineHost } from '@/src/infrastructure/engineClient/EngineHost';
import { startErrorLog } from '@/src/infrastructure/log/errorLog';
import { ignoreStrayClicks } from '@/src/infrastructure/pointer/strayClicks';
import { PaletteContext } from '@/src/infrastructure/theme/theme';
import { useSystemPalette } from '@/src/infrastructure/theme/useColorChoice';
import { useFontsSettled } from '@/src/infrastructure/theme/useFonts';

import { Shell } from './Shell';
import { StoreGate } from './StoreGate';

void preventAutoHideAsync();
startErrorLog();
ignoreStrayClicks();

export function App() {
  const colors = useSystemPalette();
  const fontsSettled = useFontsSettled();
  useEffect(() => {
    if (fontsSettled) hideSplash();
  }, [fontsSettled]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteContext value={colors}>
            <StatusBar style="auto" />
            <EngineHost />
            <View style={{ flex: 1, backgroundColor: colors.background }}>
              <StoreGate>{fontsSettled && <Shell />}</StoreGate>
            </View>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
