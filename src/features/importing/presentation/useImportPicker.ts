import { showToast } from '@/components/ui/Toast';
import type { OutsideFile } from '@/src/infrastructure/files/contract';
import { t } from '@/src/infrastructure/localization';
import { pickFiles } from '@/src/infrastructure/pickers/pickFiles';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { logError } from '@/src/shared/log';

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

export function useImportPicker(): () => void {
  const dispatch = useAppDispatch();
  return () => void askForFiles({ multiple: true }).then((picked) => dispatch(importFiles(picked)));
}
