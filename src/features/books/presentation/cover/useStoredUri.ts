import { useEffect, useEffectEvent, useState } from 'react';

import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';

/** A picture is never rewritten in place, so one that has been shown is drawn in its cell's first render. */
const known = new Map<StoredPath, string>();

/** Null until the URI of this very path is known, so that a recycled cell never shows another book. */
export function useStoredUri(path: StoredPath, onFailure: () => void): string | null {
  const [found, setFound] = useState<{ path: StoredPath; uri: string } | null>(null);
  const uri = found?.path === path ? found.uri : (known.get(path) ?? null);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    if (uri !== null) return;
    let wanted = true;
    files.uri(path).then(
      (resolved) => {
        known.set(path, resolved);
        if (wanted) setFound({ path, uri: resolved });
      },
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [path, uri]);
  return uri;
}
