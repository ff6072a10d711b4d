import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

import {
  AXES,
  BACKGROUNDS,
  DIRECTIONS,
  LAYOUTS,
  SIZINGS,
  TURN_STYLES,
  type ReaderSettingsChange,
} from '../../domain/readerSettings';
import { CustomColorField, SWATCHES } from './CustomColorField';
import { FilterFields } from './FilterFields';

interface ReaderSettingsFormProps {
  /** A field that is left out shows as "(mixed)". */
  settings: ReaderSettingsChange;
  /** Gets only what the user changed. */
  onChange: (change: ReaderSettingsChange) => void;
  pdf?: boolean;
}

const OPTIONS = {
  direction: DIRECTIONS,
  style: TURN_STYLES,
  axis: AXES,
  sizing: SIZINGS,
  layoutLandscape: LAYOUTS,
  layoutPortrait: LAYOUTS,
  background: BACKGROUNDS,
};

type Option = (typeof OPTIONS)[keyof typeof OPTIONS][number];

export function ReaderSettingsForm({ settings, onChange, pdf = false }: ReaderSettingsFormProps) {
  const colors = usePalette();
  const [unfolded, setUnfolded] = useState(false);
  const mixedNote = (value: unknown) => (value === undefined ? t('common.mixed') : undefined);

  function choice(name: keyof typeof OPTIONS, note?: string) {
    const options: readonly Option[] = OPTIONS[name];
    const Control = options.length > 3 ? ChoiceChips : Segments;
    const label = t(`reader.form.${name}`);
    // Custom needs a colour at once, or choosing it would show nothing.
    const choose = (value: Option) =>
      onChange({
        [name]: value,
        ...(value === 'custom' && { customColor: settings.customColor ?? SWATCHES[0] }),
      });
    return (
      <Field label={label} aside={mixedNote(settings[name]) ?? note}>
        <Control
          {...{ label, options }}
          labelOf={(option) => t(`reader.form.option.${option}`)}
          testID={name}
          value={settings[name] ?? null}
          onChange={choose}
        />
      </Field>
    );
  }

  const toggle = (name: 'splitWide' | 'spreadAdjuster' | 'trim', unavailable?: string) => (
    <SwitchRow
      flush
      testID={name}
      title={t(`reader.form.${name}`)}
      note={unavailable ?? mixedNote(settings[name]) ?? t(`reader.form.${name}Note`)}
      disabled={unavailable !== undefined}
      value={!unavailable && settings[name] === true}
      onChange={(on) => onChange({ [name]: on })}
    />
  );

  return (
    <View style={{ gap: space.md }}>
      {choice('direction')}
      {choice('style', settings.style && t(`reader.form.styleNote.${settings.style}`))}
      {choice('axis', t('reader.form.axisNote'))}
      {choice('sizing')}
      {choice('layoutLandscape')}
      <View>
        {toggle('splitWide')}
        {toggle('spreadAdjuster')}
        {toggle('trim', pdf ? t('reader.form.trimPdfNote') : undefined)}
        <Row
          flush
          testID="more-settings"
          aria-expanded={unfolded}
          title={t('reader.form.more')}
          note={t('reader.form.moreNote')}
          trailing={<Icon name={unfolded ? 'chevronUp' : 'chevronDown'} color={colors.muted} />}
          onPress={() => setUnfolded(!unfolded)}
        />
      </View>
      {unfolded && (
        <>
          {choice('layoutPortrait')}
          {choice('background')}
          {settings.background === 'custom' && (
            <CustomColorField
              color={settings.customColor ?? null}
              onChange={(customColor) => onChange({ customColor })}
            />
          )}
          <FilterFields filters={settings.filters ?? {}} onChange={(filters) => onChange({ filters })} />
        </>
      )}
    </View>
  );
}
