import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/src/infrastructure/localization';
import { radius, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { Input, type InputProps } from './Input';

interface SearchBarProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchBar({ label, style, ...props }: SearchBarProps) {
  const colors = usePalette();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.bar, focused && styles.focused, style]}>
      <Icon name="search" size={20} color={colors.muted} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="clear"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingHorizontal: space.sm, paddingVertical: 0 },
}));
