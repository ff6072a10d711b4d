import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { t } from '@/src/infrastructure/localization';

import type { BookEdit } from '../../domain/bookEdit';
import { METADATA_FIELDS, type MetadataField } from '../../domain/fields';
import { createFormSchemas, type FormText, type FormValues } from '../../domain/formSchema';

export type EditControl = Control<FormText, unknown, FormValues>;

const schemas = createFormSchemas((problem) => t(`metadata.problem.${problem}`));
const PAUSE_BEFORE_ERROR_MS = 700;

/** A form over the stored values. It follows the store in every field that the user has not touched. */
export function useEditForm(stored: FormText) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(stored.title === '' ? schemas.mixedTitles : schemas.book),
    values: stored,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    mode: 'onChange',
    delayError: PAUSE_BEFORE_ERROR_MS,
  });
  const text = { ...stored, ...useWatch({ control }) };
  const changed = METADATA_FIELDS.filter((field) => text[field] !== stored[field]);

  const [fromRules, setFromRules] = useState<Partial<FormText>>({});
  const automatic = changed.filter((field) => text[field] === fromRules[field]);

  return {
    control,
    automatic,
    text,
    changed,
    dirty: changed.length > 0 || text.status !== stored.status || text.typedTags.trim() !== '',

    fill(field: MetadataField, value: string, byRule = false) {
      setFromRules((before) => ({ ...before, [field]: byRule ? value : undefined }));
      setValue(field, value, { shouldDirty: true, shouldValidate: true });
    },

    /** Validates, and then hands over the changed fields and those named in `also`. */
    submit(onValid: (edit: BookEdit) => Promise<void>, also: readonly MetadataField[] = []) {
      return handleSubmit((values) =>
        onValid({
          values: Object.fromEntries([...changed, ...also].map((field) => [field, values[field]])),
          automatic,
          addedTags: values.typedTags,
          status: values.status === stored.status ? undefined : (values.status ?? undefined),
        }),
      )();
    },
  };
}

export type EditForm = ReturnType<typeof useEditForm>;
