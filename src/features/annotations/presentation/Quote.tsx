import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/src/infrastructure/theme/scales';

export function Quote({ text, color, whole }: { text: string; color: string; whole?: boolean }) {
  return (
    <View style={{ borderLeftWidth: 4, borderLeftColor: color, paddingLeft: space.md }}>
      <Text numberOfLines={whole ? undefined : 4}>{text}</Text>
    </View>
  );
}
