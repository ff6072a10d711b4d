import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { appSettingsChanged } from '@/src/features/settings/data/appSettingsSlice';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { darkPalette, lightPalette } from '@/src/infrastructure/theme/palettes';
import { radius, space } from '@/src/infrastructure/theme/scales';

import { zoneWidth } from '../../domain/tapZones';

const SHOWN_MS = 6000;

/** Over the first book ever opened, for a few seconds. Taps go through it. */
export function TapHint({ width, rtl }: { width: number; rtl: boolean }) {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const seen = () => void dispatch(appSettingsChanged({ tapHintSeen: true }));
    const timer = setTimeout(seen, SHOWN_MS);
    return () => {
      clearTimeout(timer);
      seen();
    };
  }, [dispatch]);

  const pill = (name: 'back' | 'on' | 'middle' | 'double') => (
    <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.pill}>
      {t(`viewer.hint.${name}`)}
    </Text>
  );
  const zone = [styles.zone, styles.edge, { width: zoneWidth(width) - space.sm }];
  return (
    <View
      aria-hidden
      testID="tap-hint"
      style={[styles.layer, rtl && styles.rtl, { bottom: bottom + space.sm }]}
    >
      <View style={zone}>{pill('back')}</View>
      <View style={[styles.zone, styles.middle]}>
        {pill('middle')}
        {pill('double')}
      </View>
      <View style={zone}>{pill('on')}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    gap: 2,
    pointerEvents: 'none',
  },
  rtl: { flexDirection: 'row-reverse' },
  zone: { justifyContent: 'center', gap: space.xs, padding: space.md, borderRadius: radius.card },
  edge: { backgroundColor: lightPalette.link },
  middle: { flex: 1, backgroundColor: lightPalette.toast },
  pill: { color: darkPalette.text, textAlign: 'center' },
});
