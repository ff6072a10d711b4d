import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';

import type { Rect } from '@/src/engine/protocol/values';

export type TabRoutes = {
  Library: { imported?: { bookIds: string[]; asSeries: boolean } } | undefined;
  History: undefined;
  Notes: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without a page, the book opens where it was left. A spot of that page is brought into view. */
  Reader: { bookId: string; page?: number; spot?: Rect };
  Series: { name: string };
  BookDetail: { bookId: string };
  BatchEdit: { bookIds: string[] };
  Rules: undefined;
  DefaultReader: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

/** For navigating from outside a screen, as when a file is opened with the app. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
