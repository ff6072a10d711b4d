import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent, type ViewStyle } from 'react-native';

import { space } from '@/src/infrastructure/theme/scales';

/** A sheet's body. When the keyboard shrinks it, the field being typed in is scrolled back into view. */
export function SheetScroll({ style, children }: PropsWithChildren<{ style: ViewStyle }>) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const showFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) =>
        scroll.current?.scrollTo({
          y: Math.max(0, Math.min(y, y + height + space.xl - layout.height)),
          animated: false,
        }),
      // The field belongs to something else.
      () => {},
    );
  };
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" onLayout={showFocusedField}>
      <View ref={content} collapsable={false} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}
