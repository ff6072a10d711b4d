import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { DialogHost } from '@/components/ui/Dialog';
import { Layer } from '@/components/ui/Layer';
import { PortalHost } from '@/components/ui/Portal';
import { ProgressHost } from '@/components/ui/ProgressCard';
import { ToastHost } from '@/components/ui/Toast';
import { CloudSync } from '@/src/features/cloud/presentation/CloudSync';
import { ImportStatus } from '@/src/features/importing/presentation/ImportStatus';
import { useIncomingFiles } from '@/src/features/importing/presentation/incoming/useIncomingFiles';
import { preloadLikelyBooks } from '@/src/features/reader/data/preloadBook';
import { resumeSession } from '@/src/features/reader/data/session';
import { StorageNotice } from '@/src/features/storage/presentation/StorageNotice';
import { useKeySource } from '@/src/infrastructure/keys/useKeySource';
import { navigationRef } from '@/src/infrastructure/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { darkPalette } from '@/src/infrastructure/theme/palettes';
import { PaletteContext } from '@/src/infrastructure/theme/theme';
import { useColorChoice } from '@/src/infrastructure/theme/useColorChoice';

import { StackNavigator } from './StackNavigator';

function ProgressOutsideBooks() {
  return useAppSelector((state) => state.session.current === null) && <ProgressHost />;
}

/** Everything that needs the stored library: the screens, and what works or floats beside them. */
export function Shell() {
  const dispatch = useAppDispatch();
  const colors = useColorChoice(useAppSelector((state) => state.appSettings.theme));
  const base = colors === darkPalette ? DarkTheme : DefaultTheme;
  const { width, height } = useWindowDimensions();
  useKeySource();
  useIncomingFiles();

  const returnToOpenBook = () => {
    const bookId = dispatch(resumeSession());
    if (bookId) navigationRef.navigate('Reader', { bookId });
    // After the first paint, which the engine's start would hold up.
    else requestAnimationFrame(() => setTimeout(() => dispatch(preloadLikelyBooks({ width, height }))));
  };

  return (
    <PaletteContext value={colors}>
      <CrashBoundary>
        <NavigationContainer
          ref={navigationRef}
          theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
          documentTitle={{ enabled: false }}
          onReady={returnToOpenBook}
        >
          <Layer style={{ flex: 1 }}>
            <StackNavigator />
            <ImportStatus />
            <CloudSync />
            <ProgressOutsideBooks />
          </Layer>
          <PortalHost />
          <StorageNotice />
          <ToastHost />
          <DialogHost />
        </NavigationContainer>
      </CrashBoundary>
    </PaletteContext>
  );
}
