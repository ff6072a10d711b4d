import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { engineErrorCode } from '@/src/engine/protocol/errors';
import { fileOf, type Book, type BookMetadata } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { selectRules } from '../../data/rulesSlice';
import { METADATA_FIELDS } from '../../domain/fields';
import { fieldText } from '../../domain/fieldText';
import { matchRules } from '../../domain/rules';
import { pdfInfoFields } from '../../domain/sources';
import type { EditForm } from '../form/useEditForm';

/** Fills the form from the file. Nothing is stored until Save. */
export function FillButtons({ book, form }: { book: Book; form: EditForm }) {
  const navigation = useNavigation();
  const rules = useAppSelector(selectRules);
  const [extracting, setExtracting] = useState(false);
  const pdf = book.format === 'pdf' ? fileOf(book) : null;

  function fill(found: Partial<BookMetadata>) {
    const fields = METADATA_FIELDS.filter(
      (field) => field in found && fieldText(found, field) !== form.text[field],
    );
    for (const field of fields) form.fill(field, fieldText(found, field));
    const names = fields.map((field) => t(`metadata.field.${field}`)).join(', ');
    showToast(names ? t('metadata.detail.filled', { fields: names }) : t('metadata.detail.nothingNew'));
  }

  function applyRules() {
    const match = matchRules(book.fileName, rules, book.format);
    const editRules = { label: t('metadata.detail.editRules'), onPress: () => navigation.navigate('Rules') };
    if (match) fill(match.fields);
    else showToast(t('metadata.detail.noRule'), editRules);
  }

  async function extract(file: BookFile) {
    setExtracting(true);
    await engineClient
      .metadata(file, { priority: 'screen' })
      .then(pdfInfoFields)
      .then(
        (found) => (found.title || found.author ? fill(found) : showToast(t('metadata.detail.noPdfInfo'))),
        (error: unknown) => showToast(`${t('common.cantOpen')}. ${t(`cause.${engineErrorCode(error)}`)}`),
      );
    setExtracting(false);
  }

  return (
    <View style={styles.buttons}>
      {pdf && (
        <Button
          small
          variant="secondary"
          icon="file"
          label={t('metadata.detail.extract')}
          busy={extracting}
          onPress={() => extract(pdf)}
          style={styles.button}
        />
      )}
      <Button
        small
        variant="secondary"
        icon="magic"
        label={t('metadata.detail.applyRules')}
        onPress={applyRules}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
