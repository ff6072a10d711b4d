import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/src/infrastructure/theme/scales';

export function Quote({ text, color }: { text: string; color: string }) {
  return (
    <View style={{ borderLeftWidth: 4, borderLeftColor: color, paddingLeft: space.md }}>
      <Text numberOfLines={4}>{text}</Text>
    </View>
  );
}
