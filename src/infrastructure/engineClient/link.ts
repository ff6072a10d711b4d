import type { EngineCalls, WebViewHostCalls } from '@/src/engine/protocol/calls';
import { fromFrame, toFrame } from '@/src/engine/protocol/frames';
import { createPeer } from '@/src/engine/protocol/peer';
import { createCell } from '@/src/shared/cell';

import { localAssetUri, nativeCalls } from './nativeCalls';
import type { EngineLink, LinkEvents } from './supervisor';

/** One life of the engine's WebView. */
export interface EnginePage {
  id: number;
  uri: string;
  /** Takes a string from the page, with the way to send it one. */
  receive(frame: string, post: (frame: string) => void): void;
  onDeath(): void;
}

/** The page that `EngineView` is to hold, or null while the engine is not running. */
export const enginePage = createCell<EnginePage | null>(null);

let lastId = 0;

export function openLink({ onMessage, onDeath }: LinkEvents): EngineLink {
  const id = ++lastId;
  let terminated = false;
  // The page speaks first, once it has loaded. What is sent before that would be lost.
  const unsent: string[] = [];
  let post = (frame: string) => void unsent.push(frame);

  const peer = createPeer<WebViewHostCalls, EngineCalls>((message) => {
    if (!terminated) post(toFrame(message));
  }, nativeCalls);

  const receive: EnginePage['receive'] = (frame, postToPage) => {
    if (terminated) return;
    post = (outgoing) => void postToPage(outgoing);
    unsent.splice(0).forEach(post);
    onMessage();
    peer.receive(fromFrame(frame));
  };

  localAssetUri('engine.html').then((uri) => {
    if (!terminated) enginePage.set({ id, uri, receive, onDeath });
  }, onDeath);

  return {
    peer,
    terminate() {
      terminated = true;
      enginePage.set(null);
    },
  };
}
