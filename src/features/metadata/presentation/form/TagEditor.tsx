import { createSelector } from '@reduxjs/toolkit';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/TextField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { selectAllBooks } from '@/src/features/books/data/booksSlice';
import { countFacet } from '@/src/features/books/domain/filters';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { splitList, uniqueTags } from '../../domain/fields';
import { readTypedTags, TAG_SEPARATOR } from '../../domain/fieldText';
import { suggestTags } from '../../domain/tagSuggestions';
import type { EditControl } from './useEditForm';

const selectKnownTags = createSelector(selectAllBooks, (books) =>
  countFacet(books, [], 'tags').map(({ value }) => value),
);

/** Return or a comma adds what is typed. The library's own tags are offered beneath, most used first. */
export function TagEditor({ control, label }: { control: EditControl; label: string }) {
  const { value: tagsText, onChange: setTagsText } = useController({ control, name: 'tags' }).field;
  const { value: typed, onChange: setTyped } = useController({ control, name: 'typedTags' }).field;
  const tags = splitList(tagsText, TAG_SEPARATOR);
  const suggestions = suggestTags(useAppSelector(selectKnownTags), tags, typed);
  const setTags = (next: string[]) => setTagsText(uniqueTags(next).join(TAG_SEPARATOR));

  function add(added: string[]) {
    setTags([...tags, ...added]);
    setTyped('');
  }

  function addTyped(text: string) {
    const parsed = readTypedTags(text);
    if ('value' in parsed) add(parsed.value);
    else setTyped(text);
  }

  const chosenChips = tags.map((tag) => (
    <Chip
      key={tag}
      selected
      label={tag}
      icon="close"
      aria-label={t('metadata.tags.remove', { tag })}
      onPress={() => setTags(tags.filter((other) => other !== tag))}
    />
  ));
  const suggestedChips = suggestions.map((tag) => (
    <Chip
      key={tag}
      label={tag}
      icon="add"
      aria-label={t('metadata.tags.suggest', { tag })}
      onPress={() => add([tag])}
    />
  ));

  return (
    <View style={styles.editor}>
      <FormTextField
        control={control}
        name="typedTags"
        label={label}
        testID="tag-input"
        placeholder={t('metadata.tags.placeholder')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={(text) => (text.endsWith(',') ? addTyped(text) : setTyped(text))}
        onSubmitEditing={() => addTyped(typed)}
        trailing={
          typed.trim() !== '' && (
            <IconButton icon="add" label={t('metadata.tags.add')} onPress={() => addTyped(typed)} />
          )
        }
      />
      {tags.length + suggestions.length > 0 && (
        // While typing, suggestions come first: the keyboard leaves room for one row.
        <ChipRow>
          {typed === '' ? [...chosenChips, ...suggestedChips] : [...suggestedChips, ...chosenChips]}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.xs } });
