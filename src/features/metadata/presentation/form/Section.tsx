import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Row';
import { space } from '@/src/infrastructure/theme/scales';

/** A titled card of fields. */
export function Section({ title, footer, children }: PropsWithChildren<{ title?: string; footer?: string }>) {
  return (
    <RowGroup title={title} footer={footer}>
      <View style={styles.fields}>{children}</View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.lg, gap: space.lg } });
