import { EngineError } from '@/src/engine/protocol/errors';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { stopIfCancelled, toFileError } from '@/src/infrastructure/files/failures';
import type { IncomingFile } from '@/src/infrastructure/incoming/contract';
import { newId } from '@/src/infrastructure/store/id';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { logError } from '@/src/shared/log';
import { createLock, createSlots } from '@/src/shared/slots';

import type { ImportOutcome } from '../domain/outcome';
import { examineBook } from './examine';
import { joinRun, type Ticket } from './importRun';
import { register, type Registered } from './register';
import { stageFile, type StagedFile } from './stage';

export interface Relink {
  bookId: string;
  /** Whether the copied file may become this book's. */
  accepts: (file: StagedFile) => Promise<boolean>;
}

const CANCELLED: Registered = { result: 'cancelled', bookId: null, cause: null };
const ALMOST_COPIED = 0.99;
const inCopySlot = createSlots(4);
let requests = 0;

async function copy(
  source: IncomingFile,
  { signal, cancelled, copying }: Ticket,
): Promise<StagedFile | Registered> {
  try {
    stopIfCancelled({ signal });
    copying(0);
    const file = 'fetch' in source ? await Promise.race([source.fetch(), cancelled]) : source;
    if (!file) return CANCELLED;
    const onProgress = (bytes: number) => copying(file.size ? Math.min(bytes / file.size, ALMOST_COPIED) : 0);
    return await stageFile(file, { signal, onProgress });
  } catch (error) {
    logError('Copying a file in', error);
    const cause = error instanceof EngineError ? error.code : toFileError(error).code;
    return cause === 'cancelled' ? CANCELLED : { result: 'failed', bookId: null, cause };
  } finally {
    copying(1);
  }
}

const admit =
  (file: StagedFile, ticket: Ticket, rank: number, relink?: Relink): AppThunk<Promise<Registered>> =>
  async (dispatch) => {
    if (relink && !(await relink.accepts(file))) {
      await discardFile(file.path);
      return CANCELLED;
    }
    const registered = await dispatch(register({ ...file, id: relink?.bookId ?? newId() }));
    if (registered.bookId === null) await discardFile(file.path);
    if (registered.bookId === null || registered.result === 'duplicate') return registered;
    // After Cancel the book is still examined, but nobody waits for it.
    const cause = await Promise.race([dispatch(examineBook(registered.bookId, rank)), ticket.cancelled]);
    return cause ? { ...registered, result: 'failed', cause } : registered;
  };

/**
 * Every way in ends here. A file is copied, hashed and recorded, so that its book appears at once, and then
 * opened for its page count and metadata. A newer request goes ahead of one that is still running.
 */
export const importFiles =
  (sources: readonly IncomingFile[], relink?: Relink): AppThunk<Promise<ImportOutcome[]>> =>
  (dispatch) => {
    const rank = ++requests;
    const inOrder = createLock();
    return Promise.all(
      sources.map(async (source) => {
        const ticket = joinRun(source.name);
        // Copies overlap but are recorded in the order given, so the first of two equal files is the one kept.
        const copying = inCopySlot(() => copy(source, ticket), rank);
        const copied = await inOrder(() => copying);
        const outcome =
          'result' in copied
            ? { name: source.name, ...copied }
            : { name: copied.fileName, ...(await dispatch(admit(copied, ticket, rank, relink))) };
        ticket.finish(outcome);
        return outcome;
      }),
    );
  };
