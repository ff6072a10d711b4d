import { createContext, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Stands in for react-native-safe-area-context, with a status bar and a home bar. */
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export const initialWindowMetrics = null;
export const SafeAreaInsetsContext = createContext(INSETS);
export const SafeAreaFrameContext = createContext(null);
export const useSafeAreaInsets = () => useContext(SafeAreaInsetsContext);
export const useSafeAreaFrame = () => ({ x: 0, y: 0, ...useWindowDimensions() });

export function SafeAreaProvider({ children, style }) {
  return <View style={[{ flex: 1 }, style]}>{children}</View>;
}
