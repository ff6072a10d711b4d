import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/src/infrastructure/theme/scales';

export interface FieldProps {
  label: string;
  /** At the far end of the label's line, such as a slider's value. */
  aside?: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A label above any control, and its error or hint beneath. */
export function Field({
  label,
  aside,
  hint,
  error,
  containerStyle,
  children,
}: PropsWithChildren<FieldProps>) {
  const footnote = error ?? hint;
  return (
    <View style={[styles.field, containerStyle]}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {aside !== undefined && (
          <Text variant="small" tone="muted">
            {aside}
          </Text>
        )}
      </View>
      {children}
      {footnote !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="note" tone={error ? 'danger' : 'muted'}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
});
