import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Row';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { offerUndo, showToast } from '@/components/ui/Toast';
import { selectBooks } from '@/src/features/books/data/booksSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { ReaderSettingsChange } from '@/src/features/settings/domain/readerSettings';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { batchEdit } from '../data/edits';
import { selectRules } from '../data/rulesSlice';
import { sharedValues } from '../domain/bookEdit';
import { formTextOf } from '../domain/formSchema';
import { countChanges } from '../domain/sharedSettings';
import { BatchActions, useUndo } from './batch/BatchActions';
import { BatchFields } from './batch/BatchFields';
import { BatchSummary } from './batch/BatchSummary';
import { ReaderSettingsRow } from './batch/ReaderSettingsRow';
import { RulesRow } from './batch/RulesRow';
import { TagRemover } from './batch/TagRemover';
import { Columns, COLUMNS_WIDTH } from './form/Columns';
import { Gone } from './form/Gone';
import type { LineField } from './form/MetadataFields';
import { Section } from './form/Section';
import { StatusField } from './form/StatusField';
import { TagEditor } from './form/TagEditor';
import { useEditForm } from './form/useEditForm';
import { useLeaving } from './form/useLeaving';

export function BatchEditScreen({ bookIds }: { bookIds: string[] }) {
  const books = useAppSelector((state) => selectBooks(state, bookIds), shallowEqual);
  return books.length > 0 ? <BatchEditor books={books} /> : <Gone />;
}

function BatchEditor({ books }: { books: Book[] }) {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectRules);
  const undo = useUndo();
  const shared = sharedValues(books);
  // The tag editor holds the tags to add, so it starts empty.
  const form = useEditForm(formTextOf({ ...shared, tags: [] }));
  const [cleared, setCleared] = useState<LineField[]>([]);
  const [removedTags, setRemovedTags] = useState<string[]>([]);
  const [reader, setReader] = useState<ReaderSettingsChange>({});
  const [withRules, setWithRules] = useState(false);

  const dirty = form.dirty || withRules || cleared.length + removedTags.length + countChanges(reader) > 0;
  const { back, leaveWhenStored, saving } = useLeaving(dirty);

  const apply = () =>
    form.submit(async ({ values: { tags = [], ...values }, addedTags = [], status }) => {
      const edit = {
        values,
        status,
        removedTags,
        addedTags: [...tags, ...addedTags],
        rules: withRules ? rules : undefined,
      };
      const ids = books.map(({ id }) => id);
      const count = dispatch(batchEdit(ids, edit, reader));
      if (!(await leaveWhenStored())) return;
      if (count === 0) showToast(t('metadata.batch.unchanged'));
      else offerUndo(t('metadata.batch.updated', { count }), undo);
    }, cleared);

  return (
    <Screen testID="batch-edit">
      <ScreenHeader
        title={t('metadata.batch.title', { count: books.length })}
        maxWidth={COLUMNS_WIDTH}
        onBack={back}
        actions={<Button small label={t('metadata.batch.apply')} busy={saving} onPress={apply} />}
      />
      <Columns
        share={0.45}
        first={
          <>
            <BatchSummary books={books} />
            <Section>
              <TagEditor control={form.control} label={t('metadata.batch.addTags')} />
              <TagRemover books={books} removed={removedTags} onChange={setRemovedTags} />
              <StatusField control={form.control} />
            </Section>
            <RowGroup>
              <ReaderSettingsRow books={books} change={reader} onChange={setReader} />
              <RulesRow books={books} rules={rules} value={withRules} onChange={setWithRules} />
            </RowGroup>
          </>
        }
        second={
          <>
            <Section title={t('metadata.detail.details')}>
              <BatchFields form={form} shared={shared} cleared={cleared} onCleared={setCleared} />
            </Section>
            <BatchActions books={books} />
          </>
        }
      />
    </Screen>
  );
}
