import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirm } from '@/components/ui/Dialog';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { WHOLE_PAGE } from '@/src/engine/protocol/values';
import { fileOf, type Book } from '@/src/features/books/domain/book';
import { BookCover } from '@/src/features/books/presentation/cover/BookCover';
import { toFileError } from '@/src/infrastructure/files/failures';
import { t } from '@/src/infrastructure/localization';
import { pickImage } from '@/src/infrastructure/pickers/pickImage';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { chooseCover, replaceCover, type CoverChoice } from '../../data/customCover';
import { CropSheet } from './CropSheet';

function showPictureFailure(error: unknown) {
  showToast(t(toFileError(error).code === 'disk-full' ? 'cause.disk-full' : 'metadata.cover.badImage'));
}

/** Each choice applies at once, and shows in the cover above it. */
export function CoverSheet({ book, onClose }: { book: Book; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { short } = useWindowClass();
  const [cropping, setCropping] = useState(false);
  const file = book.pageCount > 0 ? fileOf(book) : null;
  const { id, coverAuto, coverCrop, customCover } = book;

  const mayLose = async (what: 'picture' | 'crop' | null) =>
    what === null ||
    confirm({
      title: t(`metadata.cover.lose.${what}.title`),
      message: t(`metadata.cover.lose.${what}.message`),
      confirmLabel: t('common.replace'),
      danger: true,
    });

  async function choose(choice: CoverChoice) {
    const lost = customCover ? 'picture' : coverCrop && choice.coverCrop === null ? 'crop' : null;
    if (!(await mayLose(lost))) return;
    setCropping(false);
    await dispatch(chooseCover(id, choice));
  }

  const chooseImage = () =>
    pickImage()
      .then(
        async (picture) =>
          picture && (await mayLose(customCover ? 'picture' : null)) && dispatch(replaceCover(id, picture)),
      )
      .catch(showPictureFailure);

  if (cropping && file)
    return (
      <CropSheet
        file={file}
        page={book.coverPage}
        initial={coverCrop ?? WHOLE_PAGE}
        onClose={() => setCropping(false)}
        onApply={(rect) => choose({ coverCrop: rect })}
      />
    );

  return (
    <Sheet title={t('metadata.cover.title')} onClose={onClose} testID="cover-sheet">
      <View style={styles.cover}>
        <BookCover book={book} width={short ? 72 : 140} />
      </View>
      <View>
        <SwitchRow
          flush
          icon="magic"
          title={t('metadata.cover.auto')}
          note={t('metadata.cover.autoNote')}
          disabled={!file}
          value={coverAuto && !coverCrop && !customCover}
          onChange={(on) => choose({ coverAuto: on, coverCrop: null })}
        />
        <Row
          flush
          chevron
          icon="crop"
          title={t('metadata.cover.manual')}
          note={t('metadata.cover.manualNote')}
          disabled={!file}
          onPress={() => setCropping(true)}
        />
        <Row
          flush
          chevron
          icon="image"
          title={t('metadata.cover.image')}
          note={t('metadata.cover.imageNote')}
          onPress={chooseImage}
        />
        {(customCover !== null || (coverCrop !== null && file !== null)) && (
          <Row
            flush
            icon="undo"
            title={t(customCover ? 'metadata.cover.reset' : 'metadata.cover.removeCrop')}
            onPress={() => choose(customCover ? {} : { coverCrop: null })}
          />
        )}
      </View>
      {!file && (
        <Text variant="note" tone="muted">
          {t('metadata.cover.needsFile')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center' } });
