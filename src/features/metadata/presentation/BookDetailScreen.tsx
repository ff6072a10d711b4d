import { Button } from '@/components/ui/Button';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';

import { editBooks } from '../data/edits';
import { formTextOf } from '../domain/formSchema';
import { BookSummary } from './detail/BookSummary';
import { FileInfo, type FileInfoProps } from './detail/FileInfo';
import { FillButtons } from './detail/FillButtons';
import { Columns, COLUMNS_WIDTH, useTwoColumns } from './form/Columns';
import { Gone } from './form/Gone';
import { MetadataFields } from './form/MetadataFields';
import { Section } from './form/Section';
import { StatusField } from './form/StatusField';
import { TagEditor } from './form/TagEditor';
import { useEditForm } from './form/useEditForm';
import { useLeaving } from './form/useLeaving';

export function BookDetailScreen({ bookId, onRelink }: { bookId: string } & Pick<FileInfoProps, 'onRelink'>) {
  const book = useAppSelector((state) => selectBook(state, bookId));
  return book ? <BookEditor key={bookId} book={book} onRelink={onRelink} /> : <Gone />;
}

function BookEditor({ book, onRelink }: FileInfoProps) {
  const dispatch = useAppDispatch();
  const twoColumns = useTwoColumns();
  const form = useEditForm(formTextOf(book));
  const { back, leaveWhenStored, saving } = useLeaving(form.dirty);

  const save = () =>
    form.submit(async (edit) => {
      const changed = dispatch(editBooks([book.id], edit)).length > 0;
      if ((await leaveWhenStored()) && changed) showToast(t('metadata.detail.saved'));
    });

  return (
    <Screen testID="book-detail">
      <ScreenHeader
        title={t('metadata.detail.title')}
        maxWidth={COLUMNS_WIDTH}
        onBack={back}
        actions={<Button small label={t('common.save')} busy={saving} onPress={save} />}
      />
      <Columns
        share={0.36}
        first={
          <>
            <BookSummary book={book} large={twoColumns} />
            {twoColumns && <FileInfo book={book} onRelink={onRelink} />}
          </>
        }
        second={
          <>
            <Section title={t('metadata.detail.details')}>
              <MetadataFields control={form.control} />
              <FillButtons book={book} form={form} />
            </Section>
            <Section>
              <TagEditor control={form.control} label={t('metadata.field.tags')} />
              <StatusField control={form.control} />
            </Section>
            {!twoColumns && <FileInfo book={book} onRelink={onRelink} />}
          </>
        }
      />
    </Screen>
  );
}
