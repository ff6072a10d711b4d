import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { isFileAbsent, readFraction, type Book, type StorageState } from '@/src/features/books/domain/book';
import { t } from '@/src/infrastructure/localization';
import { darkPalette, lightPalette } from '@/src/infrastructure/theme/palettes';
import { clamp } from '@/src/shared/numbers';

const STORAGE_ICONS: Record<Exclude<StorageState, 'local'> | 'failed', IconName> = {
  failed: 'error',
  cloudOnly: 'cloud',
  downloading: 'download',
  ghost: 'ghost',
  missing: 'warning',
};
const NARROWEST_WITH_WORDS = 90;

/** Marks drawn over a cover. They lie on the artwork, so their colours are the same in both themes. */
export function Accessories({ book, width }: { book: Book; width: number }) {
  const { status } = book;
  const state = book.failure ? 'failed' : book.storageState;
  const size = Math.round(clamp(width / 5, 12, 24));
  const inset = Math.round(size / 4);
  const badge = { minWidth: size, height: size, top: inset };
  const named = (isFileAbsent(book) || state === 'failed') && width >= NARROWEST_WITH_WORDS;
  return (
    <>
      {state !== 'local' && (
        <View testID={`badge-${state}`} style={[styles.badge, badge, named && styles.named, { left: inset }]}>
          <Icon
            name={STORAGE_ICONS[state]}
            size={size * 0.64}
            color={state === 'missing' || state === 'failed' ? darkPalette.warning : INK}
          />
          {named && (
            <Text variant="caption" allowFontScaling={false} style={styles.name}>
              {t(state === 'failed' ? 'library.failed' : `library.storage.${state}`)}
            </Text>
          )}
        </View>
      )}
      {status === 'finished' && (
        <View testID="badge-finished" style={[styles.badge, styles.finished, badge, { right: inset }]}>
          <Icon name="check" size={size * 0.64} color={INK} />
        </View>
      )}
      {status === 'reading' && (
        <View
          testID="cover-progress"
          style={[styles.track, { height: Math.max(4, size / 4), left: inset, right: inset, bottom: inset }]}
        >
          <View style={[styles.read, { width: `${readFraction(book) * 100}%` }]} />
        </View>
      )}
    </>
  );
}

const INK = lightPalette.onPrimary;
const SMOKE = `${darkPalette.background}D9`;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: SMOKE,
  },
  named: { gap: 3, paddingLeft: 5, paddingRight: 7 },
  name: { color: INK, fontSize: 11 },
  finished: { backgroundColor: lightPalette.success },
  track: { position: 'absolute', padding: 1, borderRadius: 3, backgroundColor: SMOKE },
  read: { height: '100%', minWidth: 3, borderRadius: 2, backgroundColor: lightPalette.accent },
});
