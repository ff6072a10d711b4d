import { Row, RowGroup } from '@/components/ui/Row';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { backUp, pickAndRestore } from './backupActions';
import { ErrorLogRow } from './ErrorLogRow';

export function StorageSettings() {
  const dispatch = useAppDispatch();
  return (
    <RowGroup title={t('storage.title')}>
      <Row
        testID="backup-export"
        icon="share"
        title={t('storage.backup.export')}
        note={t('storage.backup.exportNote')}
        onPress={() => dispatch(backUp())}
      />
      <Row
        testID="backup-restore"
        icon="restore"
        title={t('storage.backup.restore')}
        note={t('storage.backup.restoreNote')}
        onPress={() => dispatch(pickAndRestore())}
      />
      <ErrorLogRow />
    </RowGroup>
  );
}
