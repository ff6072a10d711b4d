import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePalette } from '@/src/infrastructure/theme/theme';

import { useEntrance } from './entrances';

/** On Android, Gesture Handler looks through a view that has no background. */
const ALL_BUT_CLEAR = '#00000001';

/** Covers what lies behind a sheet or a dialog. A tap on it dismisses them. */
export function Scrim({ clear = false, onPress }: { clear?: boolean; onPress: () => void }) {
  const colors = usePalette();
  const entrance = useEntrance('fade');
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: clear ? ALL_BUT_CLEAR : colors.scrim }, entrance]}
    >
      <Pressable
        testID="scrim"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
