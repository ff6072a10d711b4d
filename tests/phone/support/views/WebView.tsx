import { Component, createElement } from 'react';
import { StyleSheet } from 'react-native';

import { device } from '../device';
import { isAndroid } from '../disk';

const owner = device.process;
const FRAME_MS = 1000 / 60;

/** Why a phone would not load a local page with these props. */
function refusal({ source, style, containerStyle, originWhitelist = [], ...props }) {
  const { display, width, height } = StyleSheet.flatten([containerStyle, style]);
  if (!source.uri?.startsWith('file://')) return 'its source is no local file';
  if (!originWhitelist.some((origin: string) => /^(\*|file:)/.test(origin)))
    return 'file:// is not whitelisted';
  if (isAndroid && !props.allowFileAccess) return 'allowFileAccess is off';
  if (!source.uri.startsWith(props.allowingReadAccessToURL ?? '')) return 'it may not read its own page';
  if (display === 'none' || width === 0 || height === 0) return 'it is hidden';
}

/** Loads its page in real Chromium. Only strings cross, one at a time, as on a phone. */
export class WebView extends Component {
  private mounted = true;
  private tab;
  private kill;
  private awaitingFrame: string[] = [];

  componentDidMount() {
    const reason = refusal(this.props);
    if (reason) device.violations.push(`The WebView would not load: ${reason}`);
    this.tab = this.load();
    this.kill = owner.subscribe('webViewKilled', () => {
      this.close();
      const { onRenderProcessGone, onContentProcessDidTerminate } = this.props;
      (isAndroid ? onRenderProcessGone : onContentProcessDidTerminate)?.({
        nativeEvent: { didCrash: false },
      });
    });
  }

  componentWillUnmount() {
    this.kill.remove();
    this.close();
  }

  private get live() {
    return this.mounted && owner.alive;
  }

  private close() {
    this.mounted = false;
    // The browser may have gone with the test file by then.
    this.tab.then(({ page }) => page.close()).catch(() => {});
  }

  private async load() {
    const { violations, bridge } = device;
    const page = await (await globalThis.testHost.browser()).newPage({ offline: true });
    page.on('pageerror', (error) => violations.push(`In the WebView: ${error.stack}`));
    page.on('worker', () => (bridge.workersStarted += 1));
    page.on('request', (request) => {
      if (!/^(file|blob|data):/.test(request.url()))
        violations.push(`The WebView asked for ${request.url()}`);
      else if (request.resourceType() === 'xhr' && !(isAndroid && this.props.allowFileAccessFromFileURLs))
        violations.push('The WebView may not read files');
    });
    const session = await page.context().newCDPSession(page);
    session.on('Runtime.bindingCalled', ({ name, payload }) => {
      if (name !== 'postToApp' || !this.live) return;
      bridge.fromEngine += payload.length;
      bridge.messages += 1;
      this.props.onMessage({ nativeEvent: { data: payload } });
    });
    await session.send('Runtime.enable');
    // A binding throws unless it is given exactly one string.
    await session.send('Runtime.addBinding', { name: 'postToApp' });
    if (this.props.onMessage) {
      await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => postToApp(text) }');
    }
    const report = (event: string, nativeEvent: object) => this.live && this.props[event]?.({ nativeEvent });
    const { uri } = this.props.source;
    page.goto(device.webViewsFail ? `${uri}.broken` : uri).then(
      () => report('onLoad', { url: uri }),
      (error) => report('onError', { url: uri, description: error.message }),
    );
    return { page, session };
  }

  postMessage(text: string) {
    if (typeof text !== 'string') throw new TypeError('Only strings cross the bridge');
    const target = isAndroid ? 'document' : 'window';
    this.injectJavaScript(
      `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`,
    );
  }

  injectJavaScript(expression: string) {
    if (!this.live || device.webViewsStall) return;
    device.bridge.toEngine += expression.length;
    device.bridge.messages += 1;
    if (!isAndroid) return this.evaluate(expression);
    // Android runs a view's commands at its next frame.
    if (this.awaitingFrame.push(expression) > 1) return;
    setTimeout(
      () => {
        device.bridge.frames += 1;
        for (const waiting of this.awaitingFrame.splice(0)) this.evaluate(waiting);
      },
      Math.ceil(FRAME_MS - (performance.now() % FRAME_MS)),
    );
  }

  private evaluate(expression: string) {
    // A phone says nothing when the page is gone.
    this.tab.then(({ session }) => session.send('Runtime.evaluate', { expression })).catch(() => {});
  }

  render() {
    return createElement('WebView', { ...this.props, style: [this.props.containerStyle, this.props.style] });
  }
}

export default WebView;
