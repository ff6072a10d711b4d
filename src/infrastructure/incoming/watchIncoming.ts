import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { logged } from '@/src/shared/log';

import type { WatchIncoming } from './contract';
import { takeDesktopFiles } from './desktopFiles';
import { fileAtUri } from './fileAtUri';

const FILE_URI = /^(file|content):\/\//;

// The resolving call would copy every file at once, and fetch any link among them.
const sharedUris = () => getSharedPayloads().flatMap(({ value }) => (FILE_URI.test(value) ? [value] : []));

export const watchIncoming: WatchIncoming = (deliver) => {
  // One file can be announced several ways at once: as the launch URL, an event and a return to the foreground.
  const opening = new Set<string>();
  const takenShares = new Set<string>();
  let sharesUnderWay = 0;
  let takingDesktopFiles = false;

  async function open(uri: string) {
    if (opening.has(uri)) return;
    opening.add(uri);
    await deliver([fileAtUri(uri)], 'opened');
    opening.delete(uri);
  }

  const freshShares = () => sharedUris().filter((uri) => !takenShares.has(uri));

  async function takeShares() {
    const uris = freshShares();
    if (uris.length === 0) return;
    uris.forEach((uri) => takenShares.add(uri));
    sharesUnderWay++;
    await deliver(uris.map(fileAtUri), 'opened');
    // Clearing deletes the copies of every share, so it waits for the last import.
    if (--sharesUnderWay > 0 || freshShares().length > 0) return;
    clearSharedPayloads();
    takenShares.clear();
  }

  async function onForeground() {
    onUrl(getLinkingURL());
    if (Platform.OS !== 'ios' || takingDesktopFiles) return;
    takingDesktopFiles = true;
    const isBeingOpened = (name: string) => [...opening].some((uri) => fileAtUri(uri).name === name);
    await takeDesktopFiles(deliver, isBeingOpened).catch(logged('Looking for copied files'));
    takingDesktopFiles = false;
  }

  // React Native drops a URL that revives a killed app. Expo keeps the latest one until it is cleared.
  function onUrl(url: string | null) {
    clearInitialURL();
    if (url && FILE_URI.test(url)) void open(url);
    void takeShares();
  }
  void onForeground();
  const subscriptions = [
    addEventListener('url', ({ url }) => onUrl(url)),
    AppState.addEventListener('change', (state) => state === 'active' && void onForeground()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
