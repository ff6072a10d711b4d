import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntrance } from '@/components/ui/entrances';
import { IconButton } from '@/components/ui/IconButton';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';
import { radius, shadow, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { PageSlider, type PageSliderProps } from './PageSlider';

// From here the title and every tool fit on one line.
const ONE_BAR_WIDTH = 620;

export interface Tool {
  icon: IconName;
  label: string;
  testID: string;
  active?: boolean;
  onPress: () => void;
}

interface ChromeProps extends PageSliderProps {
  title: string;
  width: number;
  bookmark: Tool;
  tools: Tool[];
  onClose: () => void;
}

export function Chrome({ title, width, bookmark, tools, onClose, ...slider }: ChromeProps) {
  const styles = useStyles();
  const entrance = useEntrance('fade');
  const { top, bottom, left, right } = useSafeAreaInsets();
  const oneBar = width >= ONE_BAR_WIDTH;
  const buttons = tools.map((tool) => <IconButton key={tool.testID} {...tool} />);

  return (
    <Animated.View style={[styles.layer, { width }, entrance]}>
      <View
        style={[
          styles.top,
          { paddingTop: top + space.xs, paddingLeft: left + space.xs, paddingRight: right + space.xs },
        ]}
      >
        <IconButton icon="back" label={t('reader.close')} testID="reader-close" onPress={onClose} />
        <Text
          role="heading"
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton {...bookmark} />
        {oneBar && buttons}
      </View>
      <View
        style={[
          styles.bottom,
          oneBar
            ? [styles.floating, { marginBottom: bottom + space.md }]
            : { paddingBottom: bottom + space.xs },
        ]}
      >
        <PageSlider {...slider} />
        {!oneBar && <View style={styles.tools}>{buttons}</View>}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'box-none' },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.xs,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  title: { flex: 1, paddingHorizontal: space.xs },
  bottom: {
    paddingTop: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.sheet,
  },
  floating: {
    alignSelf: 'center',
    width: '80%',
    maxWidth: 640,
    paddingBottom: space.xs,
    borderRadius: radius.sheet,
  },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly' },
}));
