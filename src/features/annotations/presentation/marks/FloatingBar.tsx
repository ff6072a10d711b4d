import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

interface FloatingBarProps extends PropsWithChildren {
  /** The edge of the reader to stand at, and how far from it, beyond the safe area. */
  edge?: 'top' | 'bottom';
  lift: number;
}

/** Where bars float over the page, side by side or one above the other. */
export function FloatingBars({ edge = 'bottom', lift, children }: FloatingBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.anchor, { [edge]: insets[edge] + lift + space.md }]}>{children}</View>;
}

export function FloatingBar({ children }: PropsWithChildren) {
  return (
    <View role="toolbar" style={useStyles().bar}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
}));
