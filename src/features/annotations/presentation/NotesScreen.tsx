import { useNavigation } from '@react-navigation/native';

import { Screen, ScreenColumn, ScreenHeader } from '@/components/ui/Screen';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import { t } from '@/src/infrastructure/localization';
import { useWhileFocused } from '@/src/infrastructure/navigation/useWhileFocused';
import { compareKeys } from '@/src/shared/text';

import { bookmarks, highlights } from '../data/annotationSlices';
import { spotOf } from '../domain/annotation';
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
      <ScreenColumn>
        <AnnotationList
          allBooks
          {...{ kind, clearance }}
          rows={newestFirst}
          onJump={(row) =>
            navigation.navigate('Reader', { bookId: row.bookId, page: row.page, spot: spotOf(row) })
          }
        />
      </ScreenColumn>
    </Screen>
  );
}
