import { useEffect, useEffectEvent, useState } from 'react';

import type { PagePicture } from '@/src/engine/protocol/calls';
import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';
import type { BookFile, JobPriority, PictureRequest } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';

interface Order {
  request: PictureRequest;
  /** Counts the times that the same picture has been asked for again. */
  attempt: number;
}

interface Outcome {
  order: Order;
  /** The last good picture, which stays up until the next one is ready. */
  picture: PagePicture | null;
  failure: EngineErrorCode | null;
}

const sameRequest = (a: PictureRequest, b: PictureRequest) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Keeps a picture up to date with its request; a null request keeps the picture as it is. One job runs at a
 * time and the latest request goes next, so a filter's slider previews as fast as the engine can draw.
 */
export function usePicture(
  file: BookFile,
  request: PictureRequest | null,
  priority: JobPriority,
  onOutcome?: (picture: PagePicture | null) => void,
) {
  const [order, setOrder] = useState<Order | null>(request && { request, attempt: 0 });
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const done = order === null || outcome?.order === order;
  if (done && request && !(order && sameRequest(order.request, request))) setOrder({ request, attempt: 0 });

  const finish = useEffectEvent(
    (finished: Order, picture: PagePicture | null, failure: Outcome['failure']) => {
      onOutcome?.(picture);
      setOutcome({ order: finished, picture: picture ?? outcome?.picture ?? null, failure });
    },
  );

  useEffect(() => {
    if (done) return;
    const job = new AbortController();
    let wanted = true;
    engineClient
      .picture(file, { ...order.request, redrawn: order.attempt > 1 }, { priority, signal: job.signal })
      .then(
        (picture) => wanted && finish(order, picture, null),
        (error) => wanted && finish(order, null, engineErrorCode(error)),
      );
    return () => {
      wanted = false;
      // A neighbour that comes on screen asks again first, so that its job is promoted rather than dropped.
      void Promise.resolve().then(() => job.abort());
    };
  }, [file, order, done, priority]);

  const retry = () => setOrder(order && { ...order, attempt: order.attempt + 1 });

  /** A cached image can vanish, so a picture that won't load is asked for once more, and then drawn by the engine. */
  const onUnloadable = () => {
    if (!done || !outcome) return;
    if (outcome.order.attempt < 2) retry();
    else setOutcome({ ...outcome, picture: null, failure: 'bad-page' });
  };

  return {
    picture: outcome?.picture ?? null,
    attempt: outcome?.order.attempt ?? 0,
    failure: done ? (outcome?.failure ?? null) : null,
    retry,
    onUnloadable,
  };
}
