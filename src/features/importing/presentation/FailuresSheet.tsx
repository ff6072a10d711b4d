import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { selectBooks } from '@/src/features/books/data/booksSlice';
import { useBookActions } from '@/src/features/books/presentation/useBookActions';
import { t } from '@/src/infrastructure/localization';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { space } from '@/src/infrastructure/theme/scales';

import type { FailureCause, ImportOutcome } from '../domain/outcome';

/** So few get a sheet of their own height, rather than a full one with a list. */
const FEW = 3;

function describeCause(cause: FailureCause): string {
  return cause === 'unreadable' || cause === 'incomplete' || cause === 'not-saved'
    ? t(`importing.cause.${cause}`)
    : t(`cause.${cause}`);
}

function Failure({ name, cause, bookId }: ImportOutcome) {
  return (
    <View testID="import-failure" style={styles.failure}>
      <IconTile icon="error" danger />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {cause && <Text variant="small">{describeCause(cause)}</Text>}
        <Text variant="note" tone="muted">
          {t(bookId === null ? 'importing.notKept' : 'importing.kept')}
        </Text>
      </View>
    </View>
  );
}

export function FailuresSheet({ failures, onClose }: { failures: ImportOutcome[]; onClose: () => void }) {
  const many = failures.length > FEW;
  const { deleteBooks } = useBookActions();
  const ids = [...new Set(failures.flatMap(({ bookId }) => bookId ?? []))];
  const broken = useAppSelector(
    (state) => selectBooks(state, ids).filter(({ failure }) => failure),
    shallowEqual,
  );
  return (
    <Sheet
      footer={
        broken.length > 0 && (
          <Button
            variant="danger"
            label={t('importing.deleteFailed', { count: broken.length })}
            onPress={async () => (await deleteBooks(broken)) && onClose()}
          />
        )
      }
      list={many}
      title={t('importing.failures', { count: failures.length })}
      onClose={onClose}
    >
      {many ? (
        <FlatList
          tabIndex={0}
          data={failures}
          renderItem={({ item }) => <Failure {...item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        failures.map((failure, index) => <Failure key={index} {...failure} />)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  failure: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
