import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { offerUndo } from '@/components/ui/Toast';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import { t } from '@/src/infrastructure/localization';
import { formatNumber } from '@/src/infrastructure/localization/format';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { removeAnnotation, saveAnnotation, selectAnnotation } from '../data/editAnnotations';
import {
  isHighlight,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Bookmark,
  type Highlight,
} from '../domain/annotation';
import { HighlightColors } from './HighlightColors';
import { Quote } from './Quote';

const upTo = (limit: number) =>
  z
    .string()
    .trim()
    .max(limit, { error: () => t('annotations.editor.tooLong', { limit: formatNumber(limit) }) });
const resolver = zodResolver(
  z.object({ title: upTo(MAX_TITLE_LENGTH), note: upTo(MAX_NOTE_LENGTH), color: z.string() }),
);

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
    if (color !== stored.color) dispatch(appSettingsChanged({ highlightColor: color }));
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
      // Not in a footer, which would leave a phone on its side no room above the keyboard.
      action={<Button small label={t('common.save')} onPress={() => save()} />}
    >
      {isHighlight(annotation) ? (
        <Controller
          control={control}
          name="color"
          render={({ field: { value, onChange } }) => (
            <>
              <Quote whole text={annotation.text} color={value} />
              <Field label={t('annotations.editor.color')}>
                <HighlightColors {...{ value, onChange }} />
              </Field>
            </>
          )}
        />
      ) : (
        <FormTextField
          control={control}
          name="title"
          label={t('annotations.editor.title')}
          placeholder={t('annotations.editor.optional')}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('annotations.editor.note')}
        placeholder={t('annotations.editor.optional')}
      />
      {!isNew && <Button small variant="danger" label={t('common.delete')} onPress={remove} />}
    </Sheet>
  );
}
