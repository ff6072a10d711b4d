import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/Toast';
import { shareOnce } from '@/src/features/sharing/presentation/share';
import { t } from '@/src/infrastructure/localization';
import { saveErrorLog } from '@/src/infrastructure/log/errorLog';
import { shareFile } from '@/src/infrastructure/sharing/share';

async function shareErrorLog() {
  const path = await saveErrorLog();
  if (path) await shareFile({ path, name: t('storage.log.fileName'), mimeType: 'text/plain' });
  else showToast(t('storage.log.empty'));
}

export function ErrorLogRow() {
  return (
    <Row
      icon="warning"
      title={t('storage.log.share')}
      note={t('storage.log.note')}
      onPress={() => shareOnce(shareErrorLog)}
    />
  );
}
