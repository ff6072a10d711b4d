import { Screen, ScreenColumn, ScreenHeader } from '@/components/ui/Screen';
import { useBottomClearance } from '@/components/ui/useBottomClearance';
import { t } from '@/src/infrastructure/localization';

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
      <ScreenColumn>
        <HistoryList kind={kind} entries={entries} clearance={clearance} handlers={handlers} />
      </ScreenColumn>
      {menu}
    </Screen>
  );
}
