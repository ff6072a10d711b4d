import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { shadow } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';
import { useTabBarMetrics } from './useBottomClearance';

interface Item {
  icon: IconName;
  label: string;
}

interface CurvedTabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  itemOf: (routeName: string) => Item;
  action: Item & { testID: string; onPress: () => void };
  ActionFrame: ComponentType<PropsWithChildren>;
}

/** The bar's top edge, dipping under the centre button. */
function topEdge(width: number, buttonSize: number, rise: number): string {
  const reach = buttonSize * 1.2;
  const depth = buttonSize - rise + 7;
  const down = `c ${reach * 0.62} 0 ${reach * 0.42} ${depth} ${reach} ${depth}`;
  const up = `s ${reach * 0.38} ${-depth} ${reach} ${-depth}`;
  return `M 0 0.5 H ${width / 2 - reach} ${down} ${up} H ${width}`;
}

export function CurvedTabBar({ state, navigation, itemOf, action, ActionFrame }: CurvedTabBarProps) {
  const colors = usePalette();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { rowHeight, buttonSize, rise, barHeight, totalHeight } = useTabBarMetrics();
  const edge = topEdge(width, buttonSize, rise);

  const tabs = state.routes.map((route, index) => {
    const { icon, label } = itemOf(route.name);
    const current = index === state.index;
    const select = () => {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!current && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={current}
        onPress={select}
        style={styles.tab}
      >
        <Icon name={icon} color={current ? colors.primary : colors.muted} />
        <View style={[styles.dot, current && styles.currentDot]} />
      </Touchable>
    );
  });
  const half = Math.ceil(tabs.length / 2);

  return (
    <View role="navigation" style={[styles.frame, { height: totalHeight }]}>
      <View style={[styles.bar, { height: barHeight }]}>
        <View aria-hidden style={styles.shape}>
          <Svg width={width} height={barHeight}>
            <Path d={`${edge} V ${barHeight} H 0 Z`} fill={colors.surface} />
            <Path d={edge} fill="none" stroke={colors.border} />
          </Svg>
        </View>
        <View role="tablist" style={[styles.row, { height: rowHeight }]}>
          {tabs.slice(0, half)}
          <View style={{ width: buttonSize * 1.5 }} />
          {tabs.slice(half)}
        </View>
      </View>
      <ActionFrame>
        <Touchable
          aria-label={action.label}
          testID={action.testID}
          onPress={action.onPress}
          style={[styles.action, { width: buttonSize, height: buttonSize, borderRadius: buttonSize / 2 }]}
        >
          <Icon name={action.icon} size={buttonSize / 2} color={colors.onPrimary} />
        </Touchable>
      </ActionFrame>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  // Filled, or scraps of the grid would show through the notch.
  shape: { position: 'absolute', left: 0, top: 0, backgroundColor: colors.background },
  row: { flexDirection: 'row', width: '100%', maxWidth: 560 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingTop: 8 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  currentDot: { backgroundColor: colors.primary },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    // The ring parts it from a cover of its own colour.
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
  },
}));
