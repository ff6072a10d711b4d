import type { GestureType } from 'react-native-gesture-handler';

/** The long press on a page, for a control over the page to keep from starting. */
export const pageHold: { current: GestureType | undefined } = { current: undefined };
