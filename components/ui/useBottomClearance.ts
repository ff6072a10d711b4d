import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

/** The tab bar floats over its screens, and its centre button rises above it. */
export function useTabBarMetrics() {
  const { short } = useWindowClass();
  const { bottom } = useSafeAreaInsets();
  const rowHeight = short ? 48 : 64;
  const buttonSize = short ? 48 : 64;
  const rise = short ? 18 : 30;
  return {
    rowHeight,
    buttonSize,
    rise,
    barHeight: rowHeight + bottom,
    totalHeight: rowHeight + bottom + rise,
  };
}

/** The padding that lets a list's end scroll clear of the home bar, and of the tab bar where there is one. */
export function useBottomClearance(): number {
  const underTabs = use(BottomTabBarHeightContext) !== undefined;
  const { totalHeight } = useTabBarMetrics();
  const { bottom } = useSafeAreaInsets();
  return (underTabs ? totalHeight : bottom) + space.lg;
}
