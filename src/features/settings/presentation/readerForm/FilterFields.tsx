import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Slider } from '@/components/form/Slider';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/Row';
import { isNeutral, NEUTRAL_FILTERS, type ImageFilters } from '@/src/engine/protocol/values';
import { t } from '@/src/infrastructure/localization';

const SLIDERS = [
  { name: 'brightness', min: -1, max: 1 },
  { name: 'contrast', min: 0, max: 2 },
  { name: 'gamma', min: 0.5, max: 2 },
  { name: 'sharpen', min: 0, max: 1 },
] as const;

function changeName(value: number | undefined, neutral: number): string {
  if (value === undefined) return t('common.mixed');
  const percent = Math.round((value - neutral) * 100);
  return percent === 0 ? t('reader.form.unchanged') : `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`;
}

interface FilterFieldsProps {
  filters: Partial<ImageFilters>;
  onChange: (change: Partial<ImageFilters>) => void;
}

export function FilterFields({ filters, onChange }: FilterFieldsProps) {
  const shown = { ...NEUTRAL_FILTERS, ...filters };
  return (
    <View>
      {SLIDERS.map(({ name, ...range }) => (
        <Field
          key={name}
          label={t(`reader.form.${name}`)}
          aside={changeName(filters[name], NEUTRAL_FILTERS[name])}
          containerStyle={{ gap: 0 }}
        >
          <Slider
            label={t(`reader.form.${name}`)}
            testID={name}
            {...range}
            step={0.05}
            value={shown[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        </Field>
      ))}
      <SwitchRow
        flush
        testID="grayscale"
        title={t('reader.form.grayscale')}
        note={filters.grayscale === undefined ? t('common.mixed') : undefined}
        value={shown.grayscale}
        onChange={(grayscale) => onChange({ grayscale })}
      />
      {!isNeutral(shown) && (
        <Button
          small
          variant="ghost"
          icon="undo"
          label={t('reader.form.resetFilters')}
          onPress={() => onChange(NEUTRAL_FILTERS)}
        />
      )}
    </View>
  );
}
