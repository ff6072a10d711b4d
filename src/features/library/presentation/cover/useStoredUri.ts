import { useEffect, useEffectEvent, useState } from 'react';

import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';

/** Null until the URI of this very path is known, so that a recycled cell never shows another book. */
export function useStoredUri(path: StoredPath, onFailure: () => void): string | null {
  const [found, setFound] = useState<{ path: StoredPath; uri: string } | null>(null);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    let wanted = true;
    files.uri(path).then(
      (uri) => wanted && setFound({ path, uri }),
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [path]);
  return found?.path === path ? found.uri : null;
}
