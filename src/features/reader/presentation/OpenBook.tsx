import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PANEL_WIDTH } from '@/components/ui/overlayRoom';
import type { Rect } from '@/src/engine/protocol/values';
import { FloatingBars } from '@/src/features/annotations/presentation/marks/FloatingBar';
import { MatchBar } from '@/src/features/annotations/presentation/search/MatchBar';
import { useAnnotating } from '@/src/features/annotations/presentation/useAnnotating';
import { changeReaderSettings, selectReaderSettings } from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import { usePageLabels } from '@/src/features/books/presentation/usePageLabels';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { useKeys } from '@/src/infrastructure/keys/useKeys';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { settingsFor } from '../data/pages/pictureRequests';
import { preloadPage } from '../data/pages/preloadPage';
import { plainBackground } from '../domain/background';
import { commandForKey } from '../domain/keys';
import { Chrome, CHROME_REACH, TOP_BAR_HEIGHT } from './chrome/Chrome';
import { NextBookCard } from './chrome/NextBookCard';
import { TapHint } from './chrome/TapHint';
import { WayBackBar } from './chrome/WayBackBar';
import { ToolSheet, type Tool } from './ToolSheet';
import { useEnding } from './useEnding';
import { useJumps } from './useJumps';
import { useSession } from './useSession';
import type { ViewerHandle } from './viewer/contract';
import { Viewer } from './viewer/Viewer';

interface OpenBookProps {
  book: Book;
  file: BookFile;
  startPage?: number;
  startSpot?: Rect;
}

/** The way back and the match bar, one above the other. */
const BARS_REACH = 128;

export function OpenBook({ book, file, startPage, startSpot }: OpenBookProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height, roomForPanel, landscape } = useWindowClass();
  const settings = useAppSelector((state) => selectReaderSettings(state, book));
  const { tone, tapHintSeen } = useAppSelector((state) => state.appSettings);
  const labels = usePageLabels(book);
  const { sight, onNavigate, ...session } = useSession(book, startPage);
  const { pages } = sight;
  const viewer = useRef<ViewerHandle>(null);
  const [chromeShown, setChromeShown] = useState(false);
  const [tool, setTool] = useState<Tool | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const width = roomForPanel && tool ? windowWidth - PANEL_WIDTH : windowWidth;
  const viewport = { width: Math.min(width, windowWidth - insets.right) - insets.left, height };
  const rtl = settings.direction === 'rtl';
  const lift = chromeShown ? CHROME_REACH : 0;
  const preload = (page: number) =>
    preloadPage({ file, format: book.format, page, settings, tone, viewport });
  const covered = {
    top: insets.top + (chromeShown ? TOP_BAR_HEIGHT : 0),
    bottom: insets.bottom + Math.min(lift + BARS_REACH, height / 2),
  };
  const jumps = useJumps({ book, file, viewer, covered, preload });
  const annotating = useAnnotating({ book, file, labels, sight, lift, jumps });
  const { search } = annotating;
  const ending = useEnding(book, sight.atEnd, viewport);
  const toggleChrome = () => setChromeShown((shown) => !shown);

  const showStart = useEffectEvent(() => startPage && startSpot && jumps.show(startPage, startSpot));
  useLayoutEffect(() => void showStart(), []);

  useKeys(({ key, shift }) => {
    // Tab moves through the controls, so they have to be there.
    if (key === 'Tab') setChromeShown(true);
    const command = commandForKey(key, shift, settings.direction);
    if (!command) return 'passed';
    if ('by' in command) viewer.current?.goOn(command.by);
    else if (command.kind === 'chrome') toggleChrome();
    else if (command.kind === 'search') setTool('search');
    else if (command.kind === 'bookmark') annotating.addBookmark();
    else void jumps.jumpTo(command.kind === 'first' ? 1 : book.pageCount);
    return 'used';
  }, focused);

  return (
    <View
      testID="reader"
      style={{
        flex: 1,
        overflow: 'hidden',
        backgroundColor: plainBackground(settingsFor(book.format, settings, tone)),
      }}
    >
      <StatusBar style={tone === 'night' ? 'light' : 'auto'} hidden={focused && !chromeShown} />
      <View style={[viewport, { marginLeft: insets.left }]}>
        <Viewer
          ref={viewer}
          {...{ file, settings, tone, viewport, landscape }}
          {...session}
          {...annotating.viewerProps}
          format={book.format}
          pageCount={book.pageCount}
          strips={book.declared.style === 'continuous'}
          onNavigate={(place) => {
            ending.hide();
            onNavigate(place);
          }}
          onByPanel={(byPanel) => dispatch(changeReaderSettings([book.id], { byPanel }))}
          onPastEnd={ending.onPastEnd}
          onMiddleTap={toggleChrome}
        />
        {!tapHintSeen &&
          !chromeShown &&
          !tool &&
          !ending.shown &&
          book.waysBack.length === 0 &&
          !annotating.viewerProps.locked && <TapHint width={viewport.width} rtl={rtl} />}
        {!annotating.viewerProps.locked && (
          <FloatingBars lift={lift}>
            <WayBackBar book={book} labels={labels} onPress={jumps.goBack} />
            {search.current !== null && (
              <MatchBar
                current={search.current}
                count={search.hits.length}
                onChoose={annotating.stepToHit}
                onList={() => setTool('search')}
                onEnd={() => search.setQuery('')}
              />
            )}
            {ending.shown && <NextBookCard book={book} ending={ending} />}
          </FloatingBars>
        )}
        {annotating.controls}
      </View>
      {chromeShown && (
        <Chrome
          {...{ book, file, pages, labels, rtl, tool, width }}
          bookmarked={annotating.bookmarked}
          onBookmark={annotating.addBookmark}
          onTool={setTool}
          onPause={preload}
          onJump={jumps.jumpTo}
          onClose={navigation.goBack}
        />
      )}
      {tool && (
        <ToolSheet
          {...{ tool, book, file, pages, labels, rtl, annotating, jumps }}
          onClose={() => setTool(null)}
        />
      )}
    </View>
  );
}
