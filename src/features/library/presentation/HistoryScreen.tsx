import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import { t } from '@/src/infrastructure/localization';
import { READABLE_WIDTH } from '@/src/infrastructure/theme/scales';

import { HistoryList, HistorySwitch } from './history/HistoryList';
import { useHistory } from './history/useHistory';
import { useBookMenu } from './menu/useBookMenu';

export function HistoryScreen() {
  const { kind, entries, setKind } = useHistory();
  const { handlers, menu } = useBookMenu();
  const clearance = useBottomClearance();
  return (
    <Screen testID="history">
      <ScreenHeader title={t('tabs.History')}>
        <HistorySwitch kind={kind} onChange={setKind} />
      </ScreenHeader>
      <View style={styles.column}>
        <HistoryList kind={kind} entries={entries} clearance={clearance} handlers={handlers} />
      </View>
      {menu}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
