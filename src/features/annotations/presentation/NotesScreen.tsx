import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import { useWhileFocused } from '@/src/features/library/presentation/useWhileFocused';
import { t } from '@/src/infrastructure/localization';
import { READABLE_WIDTH } from '@/src/infrastructure/theme/scales';
import { compareKeys } from '@/src/shared/text';

import { bookmarks, highlights } from '../data/annotationSlices';
import type { AnnotationKind } from '../domain/annotation';
import { AnnotationList, KindSwitch } from './AnnotationList';

export function NotesScreen() {
  const navigation = useNavigation();
  const clearance = useBottomClearance();
  const [kind, setKind] = useState<AnnotationKind>('bookmarks');
  const rows = {
    bookmarks: useWhileFocused(bookmarks.selectAll),
    highlights: useWhileFocused(highlights.selectAll),
  };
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
