import { useAppDispatch } from '@/src/infrastructure/store/state';

import { connect, download, removeDownloadAndTell } from './cloudActions';

/** Each of these shows its own outcome. */
export function useCloudActions() {
  const dispatch = useAppDispatch();
  return {
    connect: () => void dispatch(connect()),
    download: (bookId: string) => void dispatch(download(bookId)),
    removeDownload: (bookId: string) => void dispatch(removeDownloadAndTell(bookId)),
  };
}
