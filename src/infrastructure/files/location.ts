import { Paths } from 'expo-file-system';

import type { StoredPath } from './contract';

/** Desktop file sharing exposes Documents, so what the app manages lies one level down. */
export const MANAGED_FOLDER = 'library';

let roots: { cache: string; managed: string } | undefined;

/** The file:// URI of a path on this launch. Never store it: the system may move the app's folder. */
export function nativeUri(path: StoredPath): string {
  roots ??= { cache: Paths.cache.uri, managed: `${Paths.document.uri}${MANAGED_FOLDER}/` };
  return (/^cache(\/|$)/.test(path) ? roots.cache : roots.managed) + path;
}
