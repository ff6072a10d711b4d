import { StyleSheet, View } from 'react-native';

import { t } from '@/src/infrastructure/localization';

import type { Spread } from '../../domain/spreads';

interface ScreenReaderTargetProps {
  spread: Spread;
  pageCount: number;
  onTurn(direction: 1 | -1): void;
  onMenu(): void;
}

/** One element that stays put while pages come and go, so that a screen reader keeps its focus. */
export function ScreenReaderTarget({
  spread: { first, last },
  pageCount,
  onTurn,
  onMenu,
}: ScreenReaderTargetProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={t(first === last ? 'viewer.page' : 'viewer.spread', { first, last, count: pageCount })}
      aria-live="polite"
      accessibilityActions={[
        { name: 'next', label: t('viewer.next') },
        { name: 'previous', label: t('viewer.previous') },
        { name: 'menu', label: t('viewer.menu') },
        { name: 'activate' },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'next' || actionName === 'previous') onTurn(actionName === 'next' ? 1 : -1);
        else onMenu();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
