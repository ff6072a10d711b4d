import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { selectBook } from '@/src/features/books/data/booksSlice';
import { fullName } from '@/src/features/books/presentation/wording';
import { t } from '@/src/infrastructure/localization';
import { navigationRef } from '@/src/infrastructure/navigation/routes';
import { useAppDispatch, type AppThunk } from '@/src/infrastructure/store/state';

import { cloudEvents, type DownloadFailure } from '../data/cloudEvents';
import { connect, download, scanQuietly } from './cloudActions';

function isInReader(bookId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    route?.name === 'Reader' && !!route.params && 'bookId' in route.params && route.params.bookId === bookId
  );
}

const offerReconnect = (): AppThunk => (dispatch) =>
  showToast(t('cloud.lapsed'), { label: t('cloud.reconnect'), onPress: () => void dispatch(connect()) });

const tellFailure =
  (bookId: string, failure: DownloadFailure): AppThunk =>
  (dispatch, getState) => {
    if (failure === 'replaced') return showToast(t('cloud.failure.replaced.message'));
    const book = selectBook(getState(), bookId);
    const title = book && fullName(book);
    // The download screen explains every failure, and adds the retry toast only to one that may pass.
    if (title === undefined || (failure !== 'refused' && isInReader(bookId))) return;
    const retry = { label: t('common.retry'), onPress: () => void dispatch(download(bookId)) };
    if (failure === 'lapsed') dispatch(offerReconnect());
    else if (failure === 'refused') showToast(t('cloud.failedToast', { title }), retry);
    else showToast(t(`cloud.failure.${failure}.title`), failure !== 'gone' && retry);
  };

const scanInBackground = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const before = getState().cloudStatus.scan;
  if (before === 'scanning') return;
  await dispatch(scanQuietly());
  const { cloudStatus, session } = getState();
  if (cloudStatus.scan === 'lapsed' && before !== 'lapsed' && !session.current) dispatch(offerReconnect());
};

function followMerge(droppedId: string, keptId: string) {
  if (isInReader(droppedId)) navigationRef.setParams({ bookId: keptId });
}

/** Scans the cloud folder at launch and on each return to the foreground, and reports on downloads. */
export function CloudSync() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const scan = () => void dispatch(scanInBackground());
    const onFailed = (bookId: string, failure: DownloadFailure) => dispatch(tellFailure(bookId, failure));
    const onEvicted = (count: number) => showToast(t('cloud.evicted', { count }));
    scan();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && scan());
    cloudEvents.on('failed', onFailed).on('merged', followMerge).on('evicted', onEvicted);
    return () => {
      foreground.remove();
      cloudEvents.off('failed', onFailed).off('merged', followMerge).off('evicted', onEvicted);
    };
  }, [dispatch]);
  return null;
}
