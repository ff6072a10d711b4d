import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/src/infrastructure/theme/scales';

/** A name and its value on one line. */
export function Fact({ name, value }: { name: string; value: string }) {
  return (
    <View style={styles.fact}>
      <Text variant="small" tone="muted" style={styles.name}>
        {name}
      </Text>
      <Text selectable variant="small" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.md },
  name: { width: '36%', maxWidth: 200 },
  value: { flex: 1 },
});
