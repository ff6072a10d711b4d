import { View } from 'react-native';

import { usePalette } from '@/src/infrastructure/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';

interface IconTileProps {
  icon: IconName;
  size?: number;
  danger?: boolean;
}

export function IconTile({ icon, size = 36, danger = false }: IconTileProps) {
  const colors = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.round(size / 4),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: danger ? colors.dangerTint : colors.primaryTint,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={danger ? colors.danger : colors.primary} />
    </View>
  );
}
