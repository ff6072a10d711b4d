import type { PropsWithChildren } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

/** A browser keeps the focused field in view by itself. */
export function SheetScroll({ style, children }: PropsWithChildren<{ style: ViewStyle }>) {
  return <ScrollView contentContainerStyle={style}>{children}</ScrollView>;
}
