import { Switch, View } from 'react-native';

import { usePalette } from '@/src/infrastructure/theme/theme';

/** Only the look of a switch: the row around it is the control. */
export function SwitchMark({ on }: { on: boolean }) {
  const colors = usePalette();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} thumbColor="#FFFFFF" trackColor={{ true: colors.primary, false: colors.track }} />
    </View>
  );
}
