import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { DialogHost } from '@/components/ui/Dialog';
import { PortalHost } from '@/components/ui/Portal';
import { ToastHost } from '@/components/ui/Toast';
import { CloudSync } from '@/src/features/cloud/presentation/CloudSync';
import { ImportStatus } from '@/src/features/importing/presentation/ImportStatus';
import { useKeySource } from '@/src/infrastructure/keys/useKeySource';
import { navigationRef } from '@/src/infrastructure/navigation/routes';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { darkPalette } from '@/src/infrastructure/theme/palettes';
import { PaletteContext } from '@/src/infrastructure/theme/theme';
import { useColorChoice } from '@/src/infrastructure/theme/useColorChoice';

import { StackNavigator } from './StackNavigator';

/** Everything that needs the stored library: the screens, and what works or floats beside them. */
export function Shell() {
  const colors = useColorChoice(useAppSelector((state) => state.appSettings.theme));
  const base = colors === darkPalette ? DarkTheme : DefaultTheme;
  useKeySource();
  return (
    <PaletteContext value={colors}>
      <NavigationContainer
        ref={navigationRef}
        theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
        documentTitle={{ enabled: false }}
      >
        <StackNavigator />
        <ImportStatus />
        <CloudSync />
        <PortalHost />
        <DialogHost />
        <ToastHost />
      </NavigationContainer>
    </PaletteContext>
  );
}
