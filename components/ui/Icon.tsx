import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { ICONS, type IconProps } from './icons';

export function Icon({ name, size = 24, color }: IconProps) {
  return <MaterialIcons aria-hidden name={ICONS[name][1]} size={size} color={color} />;
}
