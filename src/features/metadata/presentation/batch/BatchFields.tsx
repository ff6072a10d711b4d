import { IconButton } from '@/components/ui/IconButton';
import type { Book } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';

import { fieldText } from '../../domain/fieldText';
import { MetadataFields, type LineField, type LineProps } from '../form/MetadataFields';
import type { EditForm } from '../form/useEditForm';

interface BatchFieldsProps {
  form: EditForm;
  shared: Partial<Book>;
  /** Mixed fields to empty. Their boxes are blank already, so the text alone cannot say it. */
  cleared: LineField[];
  onCleared: (fields: LineField[]) => void;
}

export function BatchFields({ form, shared, cleared, onCleared }: BatchFieldsProps) {
  function revert(field: LineField) {
    form.fill(field, fieldText(shared, field));
    onCleared(cleared.filter((other) => other !== field));
  }

  function propsFor(field: LineField): LineProps {
    const names = { field: t(`metadata.field.${field}`) };
    const mixed = !(field in shared);
    const typed = form.changed.includes(field);
    if (typed || cleared.includes(field))
      return {
        aside: t('metadata.batch.changed'),
        placeholder: field === 'title' ? undefined : t('metadata.batch.cleared'),
        trailing: (
          <IconButton icon="undo" label={t('metadata.batch.revert', names)} onPress={() => revert(field)} />
        ),
      };
    if (!mixed) return {};
    return {
      placeholder: t('common.mixed'),
      trailing: field !== 'title' && (
        <IconButton
          icon="clear"
          tone="muted"
          label={t('metadata.batch.clear', names)}
          onPress={() => onCleared([...cleared, field])}
        />
      ),
    };
  }

  return <MetadataFields control={form.control} propsFor={propsFor} />;
}
