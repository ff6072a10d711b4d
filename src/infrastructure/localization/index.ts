import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { orderNamesAs } from '@/src/shared/nameOrder';

import { annotations } from './en/annotations';
import { cloud } from './en/cloud';
import { cause, common, tabs } from './en/common';
import { importing } from './en/importing';
import { library } from './en/library';
import { metadata } from './en/metadata';
import { reader } from './en/reader';
import { settings } from './en/settings';
import { storage } from './en/storage';
import { viewer } from './en/viewer';

const en = {
  annotations,
  cause,
  cloud,
  common,
  importing,
  library,
  metadata,
  reader,

  settings,
  storage,
  tabs,
  viewer,
};

type Message = string | { one: string; other: string };
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<typeof en>;

export const locale = getLocales()[0].languageTag;

orderNamesAs(locale);

const i18n = new I18n({ en }, { locale, defaultLocale: 'en', enableFallback: true });

const AMOUNTS = ['count', 'current', 'done', 'position', 'total'];

/** Amounts have their thousands grouped. Page and volume numbers never do. */
const asText = (name: string, value: unknown) =>
  typeof value === 'number' && value >= 1000 && AMOUNTS.includes(name)
    ? value.toLocaleString(locale)
    : String(value);

// i18n-js would read a `$&` or `%{page}` inside a book's title as part of the pattern.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => asText(name, values[name]));

/** A message with `one` and `other` forms is chosen by `values.count`. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
