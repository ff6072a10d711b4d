import { useState } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/src/infrastructure/localization';
import { space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { parseHexColor } from '../../domain/settings';

export const SWATCHES = ['#1c2a4e', '#2b2b2b', '#808080', '#2f4538', '#4a2b33', '#dcebf7'] as const;

export function CustomColorField({
  color,
  onChange,
}: {
  color: string | null;
  onChange: (color: string) => void;
}) {
  const styles = useStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const invalid = !typing && typed !== null && parseHexColor(typed) === null;

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('reader.form.customColor')} style={styles.swatches}>
        {SWATCHES.map((swatch) => (
          <Touchable
            key={swatch}
            role="radio"
            aria-checked={swatch === color}
            aria-label={t('reader.form.swatch', { color: swatch })}
            onPress={() => {
              setTyped(null);
              onChange(swatch);
            }}
            style={[styles.ring, swatch === color && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: swatch }]} />
          </Touchable>
        ))}
      </View>
      <TextField
        label={t('reader.form.customColor')}
        testID="customColor"
        value={typed ?? color ?? ''}
        error={invalid ? t('reader.form.customColorError') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        onChangeText={(text) => {
          setTyped(text);
          const parsed = parseHexColor(text);
          if (parsed) onChange(parsed);
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 3,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: TOUCH_TARGET / 2, borderWidth: 1, borderColor: colors.track },
}));
