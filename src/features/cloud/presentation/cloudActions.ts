import { confirm } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import { folderAccess } from '@/src/infrastructure/files/folderAccess';
import { t } from '@/src/infrastructure/localization';
import type { AppThunk, RootState } from '@/src/infrastructure/store/state';
import { logError } from '@/src/shared/log';

import { clearCache, removeDownload, trimCache } from '../data/cache';
import { folderGranted } from '../data/cloudSlice';
import { downloadBook, type DownloadResult } from '../data/download';
import { grantedCloudFolder } from '../data/grantedCloudFolder';
import { scanCloud } from '../data/scan';

const folderOf = (state: RootState) => grantedCloudFolder(state.cloud.folder);

export const download =
  (bookId: string): AppThunk<Promise<DownloadResult>> =>
  (dispatch, getState) =>
    dispatch(downloadBook(folderOf(getState()), bookId));

export const scanQuietly = (): AppThunk<Promise<number | null>> => (dispatch, getState) =>
  dispatch(scanCloud(folderOf(getState())));

/** A scan that the user asked for, which says how it went. */
export const scanAndTell = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const count = await dispatch(scanQuietly());
  if (count !== null) showToast(count > 0 ? t('cloud.found', { count }) : t('cloud.nothingNew'));
  else if (getState().cloudStatus.scan === 'failed') showToast(t('cloud.status.failed'));
};

/** Asks for a folder and turns sync on. Resolves to false if none was chosen. */
export const connect = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  if (!folderAccess.available) showToast(t('cloud.unavailable'));
  const grant = await folderAccess.pick();
  if (!grant) return false;
  dispatch(folderGranted(grant));
  dispatch(appSettingsChanged({ syncEnabled: true }));
  void dispatch(scanAndTell());
  return true;
};

export const setSync =
  (syncEnabled: boolean): AppThunk =>
  (dispatch, getState) => {
    if (syncEnabled && !getState().cloud.folder) return void dispatch(connect());
    dispatch(appSettingsChanged({ syncEnabled }));
    if (syncEnabled) void dispatch(scanAndTell());
  };

export const setCacheLimit =
  (cacheLimitMB: number): AppThunk =>
  (dispatch, getState) => {
    dispatch(appSettingsChanged({ cacheLimitMB }));
    void dispatch(trimCache(folderOf(getState())));
  };

export const removeDownloadAndTell =
  (bookId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const removed = await dispatch(removeDownload(folderOf(getState()), bookId));
    showToast(t(removed ? 'cloud.downloadRemoved' : 'cloud.downloadKept'));
  };

export const confirmAndClearCache = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const question = {
    title: t('cloud.clearTitle'),
    message: t('cloud.clearMessage'),
    confirmLabel: t('cloud.clear'),
  };
  if (!(await confirm(question))) return;
  try {
    const count = await dispatch(clearCache(folderOf(getState())));
    showToast(count > 0 ? t('cloud.clearedExcept', { count }) : t('cloud.cleared'));
  } catch (error) {
    logError('Clearing the cache', error);
    showToast(t('cloud.clearFailed'));
  }
};
