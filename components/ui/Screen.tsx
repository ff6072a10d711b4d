import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/src/infrastructure/localization';
import { READABLE_WIDTH, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomClearance } from './useBottomClearance';

interface Bounded extends PropsWithChildren {
  /** The content is centred once the window is wider. */
  maxWidth?: number | '100%';
}

/** The ground of a screen, clear of the status bar and of notches at the sides. */
export function Screen({ children, testID }: PropsWithChildren<{ testID?: string }>) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </View>
  );
}

interface ScreenHeaderProps extends Bounded {
  title: string;
  /** Gives the header a Back button and a smaller title. */
  onBack?: () => void;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** A large left-aligned title. Its children, such as a search bar, go beneath. */
export function ScreenHeader({
  title,
  onBack,
  leading,
  actions,
  maxWidth = READABLE_WIDTH,
  children,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const { short } = useWindowClass();
  return (
    <View style={[styles.column, styles.header, short && styles.shortHeader, { maxWidth }]}>
      <View style={styles.titleRow}>
        {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} style={styles.back} />}
        {leading}
        <Text
          role="heading"
          variant={onBack || short ? 'subtitle' : 'title'}
          tone="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The room for a screen's list, centred in a wide window. */
export function ScreenColumn({ children }: PropsWithChildren) {
  return <View style={useStyles().list}>{children}</View>;
}

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export function ScreenScroll({
  maxWidth = READABLE_WIDTH,
  style,
  children,
}: Bounded & { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  return (
    <KeyboardAwareScrollView bottomOffset={64} keyboardShouldPersistTaps="handled">
      <View style={[styles.column, styles.body, { maxWidth, paddingBottom: clearance }, style]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  list: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  header: { paddingTop: space.sm, paddingBottom: space.md, gap: space.md },
  shortHeader: { paddingTop: space.xs, paddingBottom: space.xs, gap: space.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  back: { marginLeft: -space.md },
  title: { flex: 1 },
  body: { gap: space.xl, paddingTop: space.xs },
}));
