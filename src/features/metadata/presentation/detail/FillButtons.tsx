import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { engineErrorCode } from '@/src/engine/protocol/errors';
import { fileOf, type Book, type BookMetadata } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { selectRules } from '../../data/rulesSlice';
import { METADATA_FIELDS, type MetadataField } from '../../domain/fields';
import { fieldText } from '../../domain/fieldText';
import { pdfInfoFields } from '../../domain/pdfInfo';
import { matchRules } from '../../domain/rules';
import { metadataAsImported } from '../../domain/sources';
import type { EditForm } from '../form/useEditForm';

const namesOfFields = (fields: MetadataField[]) =>
  fields.map((field) => t(`metadata.field.${field}`)).join(', ');

/** Fills the form from the file. Nothing is stored until Save. */
export function FillButtons({ book, form }: { book: Book; form: EditForm }) {
  const navigation = useNavigation();
  const rules = useAppSelector(selectRules);
  const [extracting, setExtracting] = useState(false);
  const pdf = book.format === 'pdf' ? fileOf(book) : null;

  const isUsersOwn = (field: MetadataField) =>
    !form.automatic.includes(field) && (form.changed.includes(field) || book.editedFields.includes(field));

  const fieldsToFill = (found: Partial<BookMetadata>) =>
    METADATA_FIELDS.filter((field) => {
      const text = fieldText(found, field);
      return field in found && text !== form.text[field] && (text !== '' || !isUsersOwn(field));
    });

  async function fill(found: Partial<BookMetadata>, byRule = false) {
    const differing = fieldsToFill(found);
    if (differing.length === 0) return showToast(t('metadata.detail.nothingNew'));
    const edits = differing.filter(isUsersOwn).map((field) =>
      t('metadata.detail.replace.line', {
        field: namesOfFields([field]),
        own: form.text[field],
        found: fieldText(found, field),
      }),
    );
    const replaces =
      edits.length === 0 ||
      (await confirm({
        title: t('metadata.detail.replace.title'),
        message: edits.join('\n'),
        confirmLabel: t('common.replace'),
        cancelLabel: t('metadata.detail.replace.keep'),
      }));
    const fields = differing.filter((field) => replaces || !isUsersOwn(field));
    for (const field of fields) form.fill(field, fieldText(found, field), byRule);
    if (fields.length > 0) showToast(t('metadata.detail.filled', { fields: namesOfFields(fields) }));
  }

  function applyRules() {
    const { tags: _tags, ...found } = metadataAsImported(book, rules);
    const editRules = { label: t('metadata.detail.editRules'), onPress: () => navigation.navigate('Rules') };
    if (matchRules(book, rules) || !fieldsToFill(found).every(isUsersOwn)) void fill(found, true);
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
