import { logErrorsTo } from '@/src/shared/log';

import { noteBreath, showLifeBy } from '../breathing';
import { toSentError } from '../protocol/errors';
import type { Message, Peer } from '../protocol/peer';

/** Sends the engine's errors and signs of life to the app. Gives the function that takes the app's messages. */
export function connectHost(send: (message: Message) => void, { receive }: Pick<Peer<unknown>, 'receive'>) {
  logErrorsTo((during, error) => send({ kind: 'log', during, error: toSentError(error) }));
  showLifeBy(() => send({ kind: 'alive' }));
  return (message: Message) => {
    noteBreath();
    receive(message);
  };
}
