import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

interface SwatchesProps {
  label: string;
  swatches: readonly { color: string; label: string }[];
  value: string | null;
  onChange: (color: string) => void;
}

export function Swatches({ label, swatches, value, onChange }: SwatchesProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {swatches.map(({ color, label: name }) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          aria-label={name}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && styles.chosen]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 3,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: TOUCH_TARGET / 2, borderWidth: 1, borderColor: colors.track },
}));
