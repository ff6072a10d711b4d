import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntrance } from '@/components/ui/entrances';
import { IconButton } from '@/components/ui/IconButton';
import type { Book } from '@/src/features/books/domain/book';
import { BookName } from '@/src/features/books/presentation/BookName';
import { fullName } from '@/src/features/books/presentation/wording';
import { sharePage } from '@/src/features/sharing/presentation/share';
import { t } from '@/src/infrastructure/localization';
import { textRecognizer } from '@/src/infrastructure/ocr/textRecognizer';
import { radius, shadow, space, TOUCH_TARGET } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import type { Tool } from '../ToolSheet';
import { PageSlider, type PageSliderProps } from './PageSlider';
import { SharePageSheet } from './SharePageSheet';

// From here the title and every tool fit on one line.
const ONE_BAR_WIDTH = 620;
/** The most that the bars cover of the page's top or foot, beyond the safe area. */
export const CHROME_REACH = 96;

export const TOP_BAR_HEIGHT = TOUCH_TARGET + 2 * space.xs;

const PDF_TOOLS = [
  { name: 'toc', icon: 'contents' },
  { name: 'search', icon: 'search' },
] as const;

const TOOLS = [
  ...PDF_TOOLS,
  { name: 'thumbnails', icon: 'pages' },
  { name: 'annotations', icon: 'notes' },
  { name: 'share', icon: 'share' },
  ...(textRecognizer ? [{ name: 'recognition', icon: 'scanText' } as const] : []),
  { name: 'settings', icon: 'sliders' },
] as const;

interface ChromeProps extends Omit<PageSliderProps, 'pageCount'> {
  book: Book;
  width: number;
  tool: Tool | null;
  bookmarked: boolean;
  onBookmark: () => void;
  onTool: (tool: Tool | null) => void;
  onClose: () => void;
}

export function Chrome({
  book,
  width,
  tool,
  bookmarked,
  onBookmark,
  onTool,
  onClose,
  ...slider
}: ChromeProps) {
  const styles = useStyles();
  const entrance = useEntrance('fade');
  const { top, bottom, left, right } = useSafeAreaInsets();
  const oneBar = width >= ONE_BAR_WIDTH;
  const [choosingPage, setChoosingPage] = useState(false);
  const share = (page: number) => sharePage(fullName(book), slider.file, page);
  const [page = 1, facingPage] = slider.pages;
  const startSharing = () => (facingPage ? setChoosingPage(true) : share(page));
  const buttons = TOOLS.map(({ name, icon }, index) => (
    <IconButton
      key={name}
      icon={icon}
      label={t(`reader.${name}`)}
      testID={`reader-${name}`}
      active={name === tool}
      quiet={index < PDF_TOOLS.length && book.format !== 'pdf'}
      onPress={() => (name === 'share' ? startSharing() : onTool(name === tool ? null : name))}
    />
  ));

  return (
    <Animated.View pointerEvents="box-none" style={[styles.layer, { width }, entrance]}>
      <View
        style={[
          styles.top,
          { paddingTop: top + space.xs, paddingLeft: left + space.xs, paddingRight: right + space.xs },
        ]}
      >
        <IconButton icon="back" label={t('reader.close')} testID="reader-close" onPress={onClose} />
        <View style={styles.title}>
          <BookName book={book} role="heading" variant="strong" maxFontSizeMultiplier={1.4} />
        </View>
        <IconButton
          icon={bookmarked ? 'bookmarkFilled' : 'bookmark'}
          label={t(bookmarked ? 'reader.editBookmark' : 'reader.bookmark')}
          testID="reader-bookmark"
          onPress={onBookmark}
        />
        {oneBar && buttons}
      </View>
      <View
        style={[
          styles.bottom,
          oneBar
            ? [
                styles.floating,
                { width: book.pageCount > 1 ? '80%' : 'auto', marginBottom: bottom + space.md },
              ]
            : { paddingBottom: bottom + space.xs },
        ]}
      >
        <PageSlider {...slider} pageCount={book.pageCount} />
        {!oneBar && <View style={styles.tools}>{buttons}</View>}
      </View>
      {choosingPage && (
        <SharePageSheet
          pages={slider.pages}
          labels={slider.labels}
          onShare={share}
          onClose={() => setChoosingPage(false)}
        />
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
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
    maxWidth: 640,
    paddingBottom: space.xs,
    borderRadius: radius.sheet,
  },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly' },
}));
