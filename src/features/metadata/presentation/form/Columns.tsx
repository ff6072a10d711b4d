import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScroll } from '@/components/ui/Screen';
import { space } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

export const COLUMNS_WIDTH = 1080;
const TWO_COLUMNS_FROM = 760;

export function useTwoColumns(): boolean {
  const { width, fontScale } = useWindowClass();
  return width >= TWO_COLUMNS_FROM * Math.max(1, fontScale * 0.75);
}

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** The first column's part of the width. */
  share: number;
}

/** A scrolling body in one column or two. It is one tree either way, so a resize keeps text and focus. */
export function Columns({ first, second, share }: ColumnsProps) {
  const two = useTwoColumns();
  return (
    <ScreenScroll maxWidth={COLUMNS_WIDTH} style={two && styles.beside}>
      <View style={[styles.column, two && { flex: share }]}>{first}</View>
      <View style={[styles.column, two && { flex: 1 - share }]}>{second}</View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { gap: space.xl },
});
