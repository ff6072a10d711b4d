import { useEffect, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { keyEvents } from '@/src/infrastructure/keys/keyStack';
import { font } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const giveKeysBack = () => void keyEvents.emit('reclaim');

/** The bare text input under every field. It gives the hardware keys back when typing ends. */
export function Input({ style, onBlur, ...props }: InputProps) {
  const colors = usePalette();
  useEffect(() => giveKeysBack, []);
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      {...props}
      onBlur={(event) => {
        giveKeysBack();
        onBlur?.(event);
      }}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Each field shows the focus with its own border.
  input: { fontFamily: font.regular, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
