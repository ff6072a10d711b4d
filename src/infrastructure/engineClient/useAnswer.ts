import { useEffect, useEffectEvent, useState } from 'react';

import { engineErrorCode, type EngineErrorCode } from '@/src/engine/protocol/errors';

/** Asks the engine, and again whenever `question` changes. With null it asks nothing. */
export function useAnswer<Answer>(question: string | null, ask: (signal: AbortSignal) => Promise<Answer>) {
  const [outcome, setOutcome] = useState<{ question?: string; answer?: Answer; failure?: EngineErrorCode }>(
    {},
  );
  const start = useEffectEvent(ask);
  useEffect(() => {
    if (question === null) return;
    const job = new AbortController();
    start(job.signal).then(
      (answer) => job.signal.aborted || setOutcome({ question, answer }),
      (error: unknown) => job.signal.aborted || setOutcome({ question, failure: engineErrorCode(error) }),
    );
    return () => job.abort();
  }, [question]);
  return outcome.question === question ? outcome : {};
}
