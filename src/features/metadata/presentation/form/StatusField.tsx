import { useController } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { Segments } from '@/components/ui/Segments';
import { READING_STATUSES } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';

import type { EditControl } from './useEditForm';

export function StatusField({ control }: { control: EditControl }) {
  const { value, onChange } = useController({ control, name: 'status' }).field;
  const label = t('library.field.status');
  return (
    <Field label={label} aside={value === null ? t('common.mixed') : undefined}>
      <Segments
        label={label}
        testID="status"
        options={READING_STATUSES}
        labelOf={(status) => t(`library.status.${status}`)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
