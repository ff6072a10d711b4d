import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import type { Book } from '@/src/features/books/domain/book';
import type { DraggableFile } from '@/src/infrastructure/dragDrop/contract';
import { DragSource, prepareDrag } from '@/src/infrastructure/dragDrop/dragDrop';
import { t } from '@/src/infrastructure/localization';

import { outgoingBook } from '../data/outgoing';
import { showShareFailure } from './share';

/** A row that turns into a draggable file when tapped: the named copy is too costly to make unasked. */
export function DragOut({ book }: { book: Book }) {
  const [file, setFile] = useState<DraggableFile | null>(null);
  const [busy, setBusy] = useState(false);
  const prepare = async () => {
    setBusy(true);
    await prepareDrag(outgoingBook(book)).then(setFile, showShareFailure);
    setBusy(false);
  };
  return file ? (
    <DragSource file={file}>
      <Row icon="file" title={file.name} note={t('reader.dragOut.hint')} />
    </DragSource>
  ) : (
    <Row
      icon="drag"
      title={t('reader.dragOut.prepare')}
      disabled={busy}
      trailing={busy && <ActivityIndicator aria-hidden />}
      onPress={prepare}
    />
  );
}
