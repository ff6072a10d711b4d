import { View } from 'react-native';

import { themedStyles } from '@/src/infrastructure/theme/theme';

// The web's Switch holds a checkbox, which may not sit inside the row that is the control.
export function SwitchMark({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.track },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: '#FFFFFF' },
}));
