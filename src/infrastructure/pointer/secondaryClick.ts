import type { PressableProps } from 'react-native';

/** Props that answer a mouse's right click. React Native reports none on phones, where a long press serves. */
export function secondaryClick(_onClick: () => void): Pick<PressableProps, never> {
  return {};
}
