import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormTextField, type TextField } from '@/components/form/TextField';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import type { MetadataField } from '../../domain/fields';
import type { EditControl } from './useEditForm';

export type LineField = Exclude<MetadataField, 'tags'>;
export type LineProps = Partial<ComponentProps<typeof TextField>>;

interface MetadataFieldsProps {
  control: EditControl;
  propsFor?: (field: LineField) => LineProps;
}

/** Every metadata field that is one line of text. Pairs stand side by side where there is room. */
export function MetadataFields({ control, propsFor }: MetadataFieldsProps) {
  const { fontScale } = useWindowClass();
  const width = (basis: number, flexGrow = 1) => ({ flexBasis: basis * fontScale, flexGrow, flexShrink: 1 });

  const line = (field: LineField, props?: LineProps) => (
    <FormTextField
      control={control}
      name={field}
      label={t(`metadata.field.${field}`)}
      testID={`field-${field}`}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
      {...propsFor?.(field)}
    />
  );

  return (
    <>
      {line('title')}
      {line('author', { hint: t('metadata.authorHint') })}
      <View style={styles.pair}>
        {line('series', { containerStyle: width(240, 3) })}
        {line('volume', { containerStyle: width(110), inputMode: 'decimal' })}
        {line('chapter', { containerStyle: width(110), inputMode: 'decimal' })}
      </View>
      <View style={styles.pair}>
        {line('genre', { containerStyle: width(190) })}
        {line('publisher', { containerStyle: width(190) })}
      </View>
      <View style={styles.pair}>
        {line('publishedDate', {
          containerStyle: width(190),
          placeholder: t('metadata.datePlaceholder'),
          keyboardType: 'numbers-and-punctuation',
        })}
        {line('isbn', {
          containerStyle: width(190),
          autoCapitalize: 'characters',
          keyboardType: 'numbers-and-punctuation',
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
});
