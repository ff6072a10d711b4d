import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { selectReaderSettings } from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { ReaderSettingsChange } from '@/src/features/settings/domain/readerSettings';
import { ReaderSettingsForm } from '@/src/features/settings/presentation/readerForm/ReaderSettingsForm';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';

import { countChanges, mergeChanges, sharedSettings } from '../../domain/sharedSettings';

interface PendingSettings {
  books: readonly Book[];
  change: ReaderSettingsChange;
  onChange: (change: ReaderSettingsChange) => void;
}

export function ReaderSettingsRow(props: PendingSettings) {
  const [open, setOpen] = useState(false);
  const count = countChanges(props.change);
  return (
    <>
      <Row
        chevron
        icon="sliders"
        title={t('metadata.batch.reader')}
        note={count > 0 ? t('metadata.batch.readerChanged', { count }) : t('metadata.batch.readerNote')}
        onPress={() => setOpen(true)}
      />
      {open && <SettingsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function SettingsSheet({ books, change, onChange, onClose }: PendingSettings & { onClose: () => void }) {
  const all = useAppSelector((state) => books.map((book) => selectReaderSettings(state, book)), shallowEqual);
  const shared = sharedSettings(all);
  return (
    <Sheet
      title={t('metadata.batch.reader')}
      onClose={onClose}
      action={
        countChanges(change) > 0 && (
          <Button
            small
            variant="ghost"
            label={t('metadata.batch.readerRevert')}
            onPress={() => onChange({})}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ReaderSettingsForm
        pdf={books.every(({ format }) => format === 'pdf')}
        settings={mergeChanges(shared, change)}
        onChange={(next) => onChange(mergeChanges(change, next))}
      />
    </Sheet>
  );
}
