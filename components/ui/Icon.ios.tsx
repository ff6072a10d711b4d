import { SymbolView } from 'expo-symbols';

import { ICONS, type IconProps } from './icons';

export function Icon({ name, size = 24, color }: IconProps) {
  return <SymbolView accessibilityElementsHidden name={ICONS[name][0]} size={size} tintColor={color} />;
}
