import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValues } from './format';

export const keyValues: KeyValues = {
  async readAll() {
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return new Map(pairs.flatMap(([key, text]) => (typeof text === 'string' ? [[key, text]] : [])));
  },
  write: (pairs) => AsyncStorage.multiSet(pairs),
};
