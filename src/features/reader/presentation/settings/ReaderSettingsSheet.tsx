import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { offerUndo } from '@/components/ui/Toast';
import {
  changeReaderSettings,
  makeReaderSettingsDefault,
  readerSettingsSaved,
  resetReaderSettings,
  selectReaderSettings,
} from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import { TONES } from '@/src/features/settings/domain/appSettings';
import { ReaderSettingsForm } from '@/src/features/settings/presentation/readerForm/ReaderSettingsForm';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

export function ReaderSettingsSheet({ book, onClose }: { book: Book; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => selectReaderSettings(state, book));
  const { defaultReader, tone } = useAppSelector((state) => state.appSettings);
  const makeDefault = () => {
    dispatch(makeReaderSettingsDefault(book));
    offerUndo(t('reader.form.madeDefault'), () => dispatch(appSettingsChanged({ defaultReader })));
  };
  const reset = () => {
    dispatch(resetReaderSettings(book));
    offerUndo(t('reader.form.wasReset'), () => dispatch(readerSettingsSaved([settings])));
  };
  return (
    <Sheet peek beside title={t('reader.form.title')} onClose={onClose}>
      <Field label={t('reader.form.tone.label')} aside={t('reader.form.tone.note')}>
        <Segments
          testID="tone"
          label={t('reader.form.tone.label')}
          options={TONES}
          labelOf={(option) => t(`reader.form.tone.${option}`)}
          value={tone}
          onChange={(chosen) => dispatch(appSettingsChanged({ tone: chosen }))}
        />
      </Field>
      <ReaderSettingsForm
        settings={settings}
        pdf={book.format === 'pdf'}
        onChange={(change) => dispatch(changeReaderSettings([book.id], change))}
      />
      <View style={styles.buttons}>
        <Button
          small
          variant="secondary"
          label={t('reader.form.reset')}
          onPress={reset}
          style={styles.button}
        />
        <Button
          small
          variant="secondary"
          label={t('reader.form.makeDefault')}
          onPress={makeDefault}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
