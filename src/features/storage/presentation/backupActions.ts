import { confirm } from '@/components/ui/Dialog';
import { withProgress } from '@/components/ui/ProgressCard';
import { showLastingToast, showToast } from '@/components/ui/Toast';
import { askForFiles } from '@/src/features/importing/presentation/useImportPicker';
import { shareOnce } from '@/src/features/sharing/presentation/share';
import { makingRoom } from '@/src/infrastructure/engineClient/pageCache';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { toFileError } from '@/src/infrastructure/files/failures';
import { files } from '@/src/infrastructure/files/files';
import { temporaryPath } from '@/src/infrastructure/files/paths';
import { t } from '@/src/infrastructure/localization';
import { shareFile } from '@/src/infrastructure/sharing/share';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { allRows } from '@/src/infrastructure/store/table';
import { logError } from '@/src/shared/log';

import { readBackup, writeBackup, type Backup } from '../data/backup/backup';
import { BackupError } from '../data/backup/backupFile';
import { restoreBackup } from '../data/backup/restore';

const showing = <Result>(
  step: 'writing' | 'checking' | 'restoring',
  work: (onProgress: (fraction: number) => void) => Promise<Result>,
) =>
  withProgress((show) => {
    const onProgress = (fraction: number) => show({ title: t(`storage.backup.${step}`), fraction });
    onProgress(0);
    return work(onProgress);
  });

export const backUp = (): AppThunk<Promise<void>> => (_dispatch, getState) =>
  shareOnce(async () => {
    const path = await showing('writing', (onProgress) => writeBackup(getState(), onProgress));
    const name = t('storage.backup.fileName', { date: new Date().toISOString().slice(0, 10) });
    await shareFile({ path, name, mimeType: 'application/octet-stream' });
  });

function confirmRestoring({ library, pictures }: Backup): Promise<boolean> {
  const counted = (kind: 'bookmarks' | 'highlights') =>
    t(`storage.backup.${kind}`, { count: allRows<object>(library[kind]).length });
  return confirm({
    title: t('storage.backup.question'),
    message: t('storage.backup.holds', {
      books: t('library.count', { count: allRows(library.books).length }),
      bookmarks: counted('bookmarks'),
      highlights: counted('highlights'),
      covers: t('storage.backup.covers', { count: pictures.size }),
    }),
    confirmLabel: t('storage.backup.restore'),
  });
}

export const pickAndRestore = (): AppThunk<Promise<void>> => async (dispatch) => {
  const [picked] = await askForFiles({ multiple: false });
  if (!picked) return;
  const copy = temporaryPath();
  try {
    const backup = await showing('checking', async (onProgress) =>
      readBackup(copy, await makingRoom(() => files.copyIn(picked, copy)), onProgress),
    );
    if (!(await confirmRestoring(backup))) return;
    const count = await showing('restoring', (onProgress) => dispatch(restoreBackup(backup, onProgress)));
    showToast(count > 0 ? t('storage.backup.restoredWith', { count }) : t('storage.backup.restored'));
  } catch (error) {
    logError('Restoring a backup', error);
    const diskFull = toFileError(error).code === 'disk-full';
    showLastingToast(
      t(
        `storage.backup.problem.${error instanceof BackupError ? error.problem : diskFull ? 'disk-full' : 'other'}`,
      ),
    );
  } finally {
    await discardFile(copy);
  }
};
