import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/src/infrastructure/localization';
import { space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

interface ValueRowProps {
  name: string;
  count: number;
  /** Makes the row a checkbox. */
  checked?: boolean;
  testID: string;
  onPress: () => void;
}

/** A value in a long list, with the number of its books. */
export function ValueRow({ name, count, checked, testID, onPress }: ValueRowProps) {
  const colors = usePalette();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={t('library.counted', { name, count })}
      testID={testID}
      onPress={onPress}
      style={styles.row}
    >
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkCircle' : 'circle'}
          size={20}
          color={checked ? colors.primary : colors.muted}
        />
      )}
      <Text numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  name: { flex: 1 },
});
