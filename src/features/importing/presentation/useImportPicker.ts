import { withProgress } from '@/components/ui/ProgressCard';
import { showToast } from '@/components/ui/Toast';
import type { OutsideFile } from '@/src/infrastructure/files/contract';
import { folderAccess } from '@/src/infrastructure/files/folderAccess';
import type { GrantedFolder } from '@/src/infrastructure/files/folderContract';
import { t } from '@/src/infrastructure/localization';
import { pickFiles } from '@/src/infrastructure/pickers/pickFiles';
import { useAppDispatch, type AppThunk } from '@/src/infrastructure/store/state';
import { logError } from '@/src/shared/log';

import { folderSources } from '../data/folderSources';
import { importFiles } from '../data/importQueue';

/** Empty when the user backs out or the picker fails. */
export async function askForFiles(options: { multiple: boolean }): Promise<OutsideFile[]> {
  try {
    return await pickFiles(options);
  } catch (error) {
    logError('Picking files', error);
    showToast(t('importing.pickerFailed'));
    return [];
  }
}

/** Imports folders, and any loose files that came with them, as one run. */
export const importFoldersAndTell =
  (folders: readonly GrantedFolder[], loose: readonly OutsideFile[] = []): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const stop = new AbortController();
    const found = await withProgress((show) => {
      show({ title: t('importing.looking'), fraction: 0, onCancel: () => stop.abort() });
      return dispatch(folderSources(folders, stop.signal));
    });
    if (stop.signal.aborted) return;
    if (folders.length > 0 && found.length + loose.length === 0) showToast(t('importing.noBooks'));
    await dispatch(importFiles([...loose, ...found]));
  };

export function useImportPicker() {
  const dispatch = useAppDispatch();
  return {
    importPickedFiles: () =>
      void askForFiles({ multiple: true }).then((picked) => dispatch(importFiles(picked))),
    async importPickedFolder() {
      if (!folderAccess.available) showToast(t('importing.noFolders'));
      const folder = await folderAccess.pickOnce();
      if (folder) await dispatch(importFoldersAndTell([folder]));
    },
  };
}
