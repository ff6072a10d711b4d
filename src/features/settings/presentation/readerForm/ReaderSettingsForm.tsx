import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';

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

export function ReaderSettingsForm({ settings, onChange, pdf = false }: ReaderSettingsFormProps) {
  const mixedNote = (value: unknown) => (value === undefined ? t('common.mixed') : undefined);

  function choice<
    Name extends Exclude<keyof ReaderSettingsChange, 'filters' | 'trim' | 'spreadAdjuster' | 'customColor'>,
  >(
    name: Name,
    label: string,
    options: readonly NonNullable<ReaderSettingsChange[Name]>[],
    labelOf: (option: NonNullable<ReaderSettingsChange[Name]>) => string,
  ) {
    const Control = options.length > 3 ? ChoiceChips : Segments;
    // Custom needs a colour at once, or choosing it would show nothing.
    const choose = (value: string) =>
      onChange({
        [name]: value,
        ...(value === 'custom' && { customColor: settings.customColor ?? SWATCHES[0] }),
      });
    return (
      <Field label={label} aside={mixedNote(settings[name])}>
        <Control
          {...{ label, options, labelOf }}
          testID={name}
          value={settings[name] ?? null}
          onChange={choose}
        />
      </Field>
    );
  }

  return (
    <View style={styles.form}>
      <Group title={t('reader.form.groups.turning')}>
        {choice('direction', t('reader.form.direction.label'), DIRECTIONS, (value) =>
          t(`reader.form.direction.${value}`),
        )}
        {choice('axis', t('reader.form.axis.label'), AXES, (value) => t(`reader.form.axis.${value}`))}
        {choice('style', t('reader.form.style.label'), TURN_STYLES, (value) =>
          t(`reader.form.style.${value}`),
        )}
      </Group>
      <Group title={t('reader.form.groups.pages')}>
        {choice('sizing', t('reader.form.sizing.label'), SIZINGS, (value) =>
          t(`reader.form.sizing.${value}`),
        )}
        {choice('layoutPortrait', t('reader.form.layoutPortrait'), LAYOUTS, (value) =>
          t(`reader.form.layout.${value}`),
        )}
        {choice('layoutLandscape', t('reader.form.layoutLandscape'), LAYOUTS, (value) =>
          t(`reader.form.layout.${value}`),
        )}
        <View>
          <SwitchRow
            flush
            testID="spreadAdjuster"
            title={t('reader.form.spreadAdjuster')}
            note={mixedNote(settings.spreadAdjuster) ?? t('reader.form.spreadAdjusterNote')}
            value={settings.spreadAdjuster === true}
            onChange={(spreadAdjuster) => onChange({ spreadAdjuster })}
          />
          <SwitchRow
            flush
            testID="trim"
            title={t('reader.form.trim')}
            note={
              pdf ? t('reader.form.trimPdfNote') : (mixedNote(settings.trim) ?? t('reader.form.trimNote'))
            }
            disabled={pdf}
            value={!pdf && settings.trim === true}
            onChange={(trim) => onChange({ trim })}
          />
        </View>
      </Group>
      <Group title={t('reader.form.groups.picture')}>
        {choice('background', t('reader.form.background.label'), BACKGROUNDS, (value) =>
          t(`reader.form.background.${value}`),
        )}
        {settings.background === 'custom' && (
          <CustomColorField
            color={settings.customColor ?? null}
            onChange={(customColor) => onChange({ customColor })}
          />
        )}
        <FilterFields filters={settings.filters ?? {}} onChange={(filters) => onChange({ filters })} />
      </Group>
    </View>
  );
}

function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xl },
  group: { gap: space.md },
});
