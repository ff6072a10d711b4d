import AsyncStorage from '@react-native-async-storage/async-storage';

import { t } from '@/src/infrastructure/localization';

import type { KeyValues } from './format';

let listedBefore: readonly string[] = [];

export const keyValues: KeyValues = {
  async readAll() {
    const keys = await AsyncStorage.getAllKeys();
    // iOS forgets a key whose file it failed to read until the app restarts, though the file is still there.
    const listed = new Set(keys);
    if (listedBefore.some((key) => !listed.has(key))) throw new Error(t('storage.unread.restart'));
    listedBefore = keys;
    const pairs = await AsyncStorage.multiGet(keys);
    return new Map(pairs.flatMap(([key, text]) => (typeof text === 'string' ? [[key, text]] : [])));
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
};
