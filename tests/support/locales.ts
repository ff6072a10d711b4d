/** Stands in for expo-localization, so that code which calls `t()` runs without a phone. */
export const getLocales = () => [{ languageTag: 'en-US', languageCode: 'en' }];
