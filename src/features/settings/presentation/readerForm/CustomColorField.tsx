import { useState } from 'react';
import { View } from 'react-native';

import { Swatches } from '@/components/form/Swatches';
import { TextField } from '@/components/form/TextField';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

import { parseHexColor } from '../../domain/readerSettings';

export const SWATCHES = ['#1c2a4e', '#2b2b2b', '#808080', '#2f4538', '#4a2b33', '#dcebf7'] as const;

export function CustomColorField({
  color,
  onChange,
}: {
  color: string | null;
  onChange: (color: string) => void;
}) {
  const [typed, setTyped] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const invalid = !typing && typed !== null && parseHexColor(typed) === null;

  return (
    <View style={{ gap: space.sm }}>
      <Swatches
        label={t('reader.form.customColor')}
        swatches={SWATCHES.map((swatch) => ({
          color: swatch,
          label: t('reader.form.swatch', { color: swatch }),
        }))}
        value={color}
        onChange={(swatch) => {
          setTyped(null);
          onChange(swatch);
        }}
      />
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
