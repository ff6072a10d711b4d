import { useRef, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { enginePage, type EnginePage } from './link';
import { ENGINE_READS_FILES } from './nativeCalls';

/** The hidden WebView that the engine runs in. Each start gets a new one, since a dead one cannot be reused. */
export function EngineView() {
  const page = useSyncExternalStore(enginePage.subscribe, enginePage.get);
  return page && <EngineWebView key={page.id} page={page} />;
}

function EngineWebView({ page }: { page: EnginePage }) {
  const webView = useRef<WebView>(null);
  const { uri, receive, onDeath } = page;
  return (
    <View
      style={styles.hidden}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        ref={webView}
        source={{ uri }}
        originWhitelist={['*']}
        allowFileAccess
        allowFileAccessFromFileURLs={ENGINE_READS_FILES}
        allowingReadAccessToURL={uri}
        focusable={false}
        onMessage={({ nativeEvent }) =>
          receive(nativeEvent.data, (frame) => webView.current?.postMessage(frame))
        }
        onError={onDeath}
        onContentProcessDidTerminate={onDeath}
        onRenderProcessGone={onDeath}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS stalls a WebView that has no size or is not displayed.
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0.01, overflow: 'hidden' },
});
