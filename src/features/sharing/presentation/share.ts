import { showToast } from '@/components/ui/Toast';
import { EngineError } from '@/src/engine/protocol/errors';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { toFileError } from '@/src/infrastructure/files/failures';
import { t } from '@/src/infrastructure/localization';
import { shareFile } from '@/src/infrastructure/sharing/share';
import { logError } from '@/src/shared/log';

import { exportPage, outgoingBook } from '../data/outgoing';

export function showShareFailure(error: unknown): void {
  logError('Sharing', error);
  const diskFull = toFileError(error).code === 'disk-full';
  const cause =
    error instanceof EngineError
      ? t(`cause.${error.code}`)
      : t(diskFull ? 'cause.disk-full' : 'reader.shareRefused');
  showToast(t('reader.shareFailed', { cause }));
}

let sharing = false;

// A second tap while the copy is made would remove the first one's file from under it.
export async function shareOnce(share: () => Promise<void>): Promise<void> {
  if (sharing) return;
  sharing = true;
  await share().catch(showShareFailure);
  sharing = false;
}

export const shareBookFile = (book: Book) => shareOnce(async () => shareFile(outgoingBook(book)));

export const sharePage = (title: string, file: BookFile, page: number) =>
  shareOnce(async () => {
    const name = `${t('reader.sharedPageName', { title, page })}.jpg`;
    await shareFile({ path: await exportPage(file, page), name, mimeType: 'image/jpeg' });
  });
