import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useBottomClearance } from './useBottomClearance';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  danger?: boolean;
}

/** Takes a list's place when it is empty or failed. Its children are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, danger, children }: EmptyStateProps) {
  const { short } = useWindowClass();
  const clearance = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
    >
      {!short && <IconTile icon={icon} size={64} danger={danger} />}
      <View style={styles.words}>
        <Text role="heading" variant="heading" style={styles.centred}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" tone="muted" style={styles.centred}>
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: space.xl },
  words: { gap: space.sm, maxWidth: 360 },
  centred: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: space.sm },
});
