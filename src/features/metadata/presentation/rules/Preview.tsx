import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { BookMetadata } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { space } from '@/src/infrastructure/theme/scales';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { METADATA_FIELDS } from '../../domain/fields';
import { Fact } from '../form/Fact';

export function SampleField({ value, onChange }: { value: string; onChange: (sample: string) => void }) {
  return (
    <TextField
      label={t('metadata.rules.sample')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}

interface PreviewProps {
  matched: boolean;
  verdict: string;
  fields: Partial<BookMetadata>;
}

/** What an import would read from the sample name. */
export function Preview({ matched, verdict, fields }: PreviewProps) {
  const colors = usePalette();
  const tone = matched ? 'success' : 'muted';
  return (
    <View testID="rule-preview" aria-live="polite" style={styles.preview}>
      <View style={styles.verdict}>
        <Icon name={matched ? 'checkCircle' : 'info'} size={18} color={colors[tone]} />
        <Text variant="label" tone={tone} style={styles.words}>
          {verdict}
        </Text>
      </View>
      {METADATA_FIELDS.filter((field) => fields[field] !== undefined && fields[field] !== '').map((field) => (
        <Fact key={field} name={t(`metadata.field.${field}`)} value={String(fields[field])} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
});
