import { useEffect } from 'react';
import { AppState } from 'react-native';

import { EngineView } from './EngineView';
import { supervisor } from './jobs';
import { pageCache } from './pageCache';

/** Ties the engine to the app's life. Mount it once, at the root. */
export function EngineHost() {
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state !== 'active' && void pageCache.save()),
      AppState.addEventListener('memoryWarning', supervisor.releaseMemory),
    ];
    return () => {
      // The web has no memory warning, and gives no subscription for it.
      subscriptions.forEach((subscription) => subscription?.remove());
      // Android may recreate the app's views and keep its JavaScript. The WebView goes with the views.
      supervisor.stop();
    };
  }, []);
  return <EngineView />;
}
