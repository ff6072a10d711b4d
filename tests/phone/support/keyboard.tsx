import { View } from 'react-native';

import { device } from './device';

/** Gives the keyboard the room that `device.keyboardHeight` says, as of the next render. */
export function KeyboardAvoidingView({ style, keyboardVerticalOffset = 0, ...props }) {
  return (
    <View
      {...props}
      style={[style, { paddingBottom: Math.max(0, device.keyboardHeight + keyboardVerticalOffset) }]}
    />
  );
}
