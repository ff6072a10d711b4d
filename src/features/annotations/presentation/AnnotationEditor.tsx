import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Field } from '@/components/form/Field';
import { Swatches } from '@/components/form/Swatches';
import { FormTextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { offerUndo } from '@/components/ui/Toast';
import { t } from '@/src/infrastructure/localization';
import { formatNumber } from '@/src/infrastructure/localization/format';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import { removeAnnotation, saveAnnotation, selectAnnotation } from '../data/editAnnotations';
import {
  HIGHLIGHT_COLORS,
  isHighlight,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Bookmark,
  type Highlight,
} from '../domain/annotation';
import { Quote } from './Quote';

const upTo = (limit: number) =>
  z
    .string()
    .trim()
    .max(limit, { error: () => t('annotations.editor.tooLong', { limit: formatNumber(limit) }) });
const resolver = zodResolver(
  z.object({ title: upTo(MAX_TITLE_LENGTH), note: upTo(MAX_NOTE_LENGTH), color: z.string() }),
);

const COLOR_NAMES = Object.keys(HIGHLIGHT_COLORS) as (keyof typeof HIGHLIGHT_COLORS)[];

interface AnnotationEditorProps {
  annotation: Bookmark | Highlight;
  /** It exists only once it is saved. */
  isNew?: boolean;
  onClose: () => void;
}

/** It follows the stored note in every field that the user has not touched. */
export function AnnotationEditor({ annotation: opened, isNew = false, onClose }: AnnotationEditorProps) {
  const dispatch = useAppDispatch();
  const annotation = useAppSelector((state) => selectAnnotation(state, opened.id)) ?? opened;
  const stored = { title: '', color: '', ...annotation };
  const kind = isHighlight(annotation) ? 'highlights' : 'bookmarks';
  const { control, handleSubmit, getValues } = useForm({
    resolver,
    mode: 'onChange',
    values: stored,
    resetOptions: { keepDirtyValues: true },
  });

  const save = handleSubmit(({ title, note, color }) => {
    const edited = { ...annotation, note, editedAt: new Date().toISOString() };
    dispatch(saveAnnotation(isHighlight(edited) ? { ...edited, color } : { ...edited, title }));
    onClose();
  });
  const remove = () => {
    dispatch(removeAnnotation(annotation));
    offerUndo(t(`annotations.list.deleted.${kind}`), () => dispatch(saveAnnotation(annotation)));
    onClose();
  };
  const leave = async () => {
    const changed = (['title', 'note', 'color'] as const).some((field) => getValues(field) !== stored[field]);
    if (!changed || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      compact
      testID="annotation-editor"
      title={isNew ? t('annotations.editor.newHighlight') : t(`annotations.list.edit.${kind}`)}
      onClose={leave}
      footer={
        <View style={styles.buttons}>
          {!isNew && <Button variant="danger" label={t('common.delete')} onPress={remove} />}
          <Button label={t('common.save')} onPress={() => save()} style={styles.save} />
        </View>
      }
    >
      {isHighlight(annotation) ? (
        <Controller
          control={control}
          name="color"
          render={({ field: { value, onChange } }) => (
            <>
              <Quote text={annotation.text} color={value} />
              <Field label={t('annotations.editor.color')}>
                <Swatches
                  label={t('annotations.editor.color')}
                  swatches={COLOR_NAMES.map((name) => ({
                    color: HIGHLIGHT_COLORS[name],
                    label: t(`annotations.editor.colors.${name}`),
                  }))}
                  value={value}
                  onChange={onChange}
                />
              </Field>
            </>
          )}
        />
      ) : (
        <FormTextField
          control={control}
          name="title"
          label={t('annotations.editor.title')}
          placeholder={t('common.page', { page: annotation.page })}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('annotations.editor.note')}
        placeholder={t('annotations.editor.optional')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  save: { flexGrow: 1 },
});
