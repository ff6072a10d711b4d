import { logError } from '@/src/shared/log';

import { EngineError, fromSentError, toSentError, type SentError } from './errors';

export type Message =
  | { kind: 'call'; id: number; method: string; body: unknown }
  | { kind: 'result'; id: number; body: unknown }
  | { kind: 'error'; id: number; error: SentError }
  /** An error that the other side got past. */
  | { kind: 'log'; during: string; error: SentError }
  | { kind: 'cancel'; id: number }
  /** The engine has started, or is still at work on a long job. */
  | { kind: 'alive' };

export type ParamsOf<Call> = Call extends (params: infer Params) => unknown ? Params : never;
export type ResultOf<Call> = Call extends (params: never) => infer Result ? Result : never;

export type Handlers<Calls> = {
  [Method in keyof Calls]: (
    params: ParamsOf<Calls[Method]>,
    signal: AbortSignal,
  ) => Promise<ResultOf<Calls[Method]>>;
};

/** An aborted call still settles by the other side's answer, so the caller knows when that side is free. */
export type Caller<Calls> = <Method extends keyof Calls & string>(
  method: Method,
  params: ParamsOf<Calls[Method]>,
  signal?: AbortSignal,
) => Promise<ResultOf<Calls[Method]>>;

export interface Peer<Remote> {
  call: Caller<Remote>;
  receive(message: Message): void;
  /** Fails every call that still waits for an answer, and every later one. */
  close(error: EngineError): void;
}

/** One end of a two-way link: it answers `handlers` and makes the `Remote` calls. */
export function createPeer<Local, Remote>(
  send: (message: Message) => void,
  handlers: Handlers<Local>,
): Peer<Remote> {
  const waiting = new Map<number, { resolve(body: unknown): void; reject(error: EngineError): void }>();
  const answering = new Map<number, AbortController>();
  let lastId = 0;
  let closedBy: EngineError | null = null;

  async function answer(id: number, method: keyof Local, params: unknown) {
    const controller = new AbortController();
    answering.set(id, controller);
    try {
      const body = await handlers[method](params as ParamsOf<Local[keyof Local]>, controller.signal);
      send({ kind: 'result', id, body });
    } catch (error) {
      send({ kind: 'error', id, error: toSentError(error) });
    } finally {
      answering.delete(id);
    }
  }

  return {
    async call<Method extends keyof Remote & string>(method: Method, body: unknown, signal?: AbortSignal) {
      if (closedBy) throw closedBy;
      const id = ++lastId;
      const cancel = () => send({ kind: 'cancel', id });
      signal?.addEventListener('abort', cancel);
      try {
        return await new Promise<ResultOf<Remote[Method]>>((resolve, reject) => {
          waiting.set(id, { resolve, reject });
          send({ kind: 'call', id, method, body });
        });
      } finally {
        waiting.delete(id);
        signal?.removeEventListener('abort', cancel);
      }
    },

    receive(message) {
      switch (message.kind) {
        case 'call':
          return void answer(message.id, message.method as keyof Local, message.body);
        case 'result':
          return waiting.get(message.id)?.resolve(message.body);
        case 'error':
          return waiting.get(message.id)?.reject(fromSentError(message.error));
        case 'log':
          return logError(message.during, fromSentError(message.error));
        case 'cancel':
          return answering.get(message.id)?.abort();
      }
    },

    close(error) {
      closedBy = error;
      waiting.forEach(({ reject }) => reject(error));
    },
  };
}

export function stopIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new EngineError('cancelled');
}
