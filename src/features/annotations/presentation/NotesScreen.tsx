import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import { useWhileFocused } from '@/src/features/library/presentation/useWhileFocused';
import { t } from '@/src/infrastructure/localization';
import { READABLE_WIDTH } from '@/src/infrastructure/theme/scales';
import { compareKeys } from '@/src/shared/text';

import { bookmarks, highlights } from '../data/annotationSlices';
import { AnnotationList, KindSwitch } from './AnnotationList';
import { useKind } from './useKind';

export function NotesScreen() {
  const navigation = useNavigation();
  const clearance = useBottomClearance();
  const rows = {
    bookmarks: useWhileFocused(bookmarks.selectAll),
    highlights: useWhileFocused(highlights.selectAll),
  };
  const [kind, setKind] = useKind(rows);
  const newestFirst = [...rows[kind]].sort((a, b) => compareKeys(b.createdAt, a.createdAt));
  return (
    <Screen testID="notes">
      <ScreenHeader title={t('tabs.Notes')}>
        <KindSwitch kind={kind} onChange={setKind} />
      </ScreenHeader>
      <View style={styles.column}>
        <AnnotationList
          allBooks
          {...{ kind, clearance }}
          rows={newestFirst}
          onJump={({ bookId, page }) => navigation.navigate('Reader', { bookId, page })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
