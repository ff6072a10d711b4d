import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { PANEL_WIDTH } from '@/components/ui/overlayRoom';
import type { Rect } from '@/src/engine/protocol/values';
import { MatchBar } from '@/src/features/annotations/presentation/search/MatchBar';
import { useAnnotating } from '@/src/features/annotations/presentation/useAnnotating';
import { selectReaderSettings } from '@/src/features/books/data/readerSettingsSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { useKeys } from '@/src/infrastructure/keys/useKeys';
import { useAppSelector } from '@/src/infrastructure/store/state';
import { usePalette } from '@/src/infrastructure/theme/theme';
import { useWindowClass } from '@/src/infrastructure/theme/useWindowClass';

import { preloadPage } from '../data/pages/preloadPage';
import { commandForKey } from '../domain/keys';
import { Chrome, CHROME_REACH } from './chrome/Chrome';
import { ReaderPanel, type Panel } from './ReaderPanel';
import { useSession } from './useSession';
import type { ViewerHandle } from './viewer/contract';
import { Viewer } from './viewer/Viewer';

interface OpenBookProps {
  book: Book;
  file: BookFile;
  startPage?: number;
  startSpot?: Rect;
}

export function OpenBook({ book, file, startPage, startSpot }: OpenBookProps) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const colors = usePalette();
  const { width, height, roomForPanel, landscape } = useWindowClass();
  const settings = useAppSelector((state) => selectReaderSettings(state, book));
  const { pages, ...reading } = useSession(book, startPage);
  const viewer = useRef<ViewerHandle>(null);
  const [chromeShown, setChromeShown] = useState(false);
  const [panel, setPanel] = useState<Panel | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useLayoutEffect(() => {
    if (startPage && startSpot) viewer.current?.goTo(startPage, startSpot);
  }, [startPage, startSpot]);

  const viewport = { width: roomForPanel && panel ? width - PANEL_WIDTH : width, height };
  const rtl = settings.direction === 'rtl';
  const goTo = (page: number, spot?: Rect) => viewer.current?.goTo(page, spot);
  const preload = (page: number) => preloadPage({ file, format: book.format, page, settings, viewport });
  const jumpTo = (page: number, spot?: Rect) => {
    preload(page);
    // The request leaves first, so that the engine draws while React renders.
    setTimeout(() => goTo(page, spot));
  };
  const lift = chromeShown ? CHROME_REACH : 0;
  const annotating = useAnnotating({ book, file, pages, lift, goTo });
  const { search } = annotating;
  const toggleChrome = () => setChromeShown((shown) => !shown);

  useKeys(({ key, shift }) => {
    // Tab moves through the controls, so they have to be there.
    if (key === 'Tab') setChromeShown(true);
    const command = commandForKey(key, shift, settings.direction);
    if (!command) return 'passed';
    if ('by' in command) viewer.current?.[command.kind](command.by);
    else if (command.kind === 'chrome') toggleChrome();
    else if (command.kind === 'search') setPanel('search');
    else if (command.kind === 'bookmark') annotating.addBookmark();
    else goTo(command.kind === 'first' ? 1 : book.pageCount);
    return 'used';
  }, focused);

  return (
    <View testID="reader" style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.surface }}>
      <StatusBar style="auto" hidden={focused && !chromeShown} />
      <View style={viewport}>
        <Viewer
          ref={viewer}
          {...{ file, settings, viewport, landscape }}
          {...reading}
          format={book.format}
          pageCount={book.pageCount}
          {...annotating.viewerProps}
          onMiddleTap={toggleChrome}
        />
        {search.current !== null && !annotating.viewerProps.locked && (
          <MatchBar
            current={search.current}
            count={search.hits.length}
            lift={lift}
            onChoose={annotating.showHit}
            onList={() => setPanel('search')}
            onEnd={() => search.setQuery('')}
          />
        )}
        {annotating.controls}
      </View>
      {chromeShown && (
        <Chrome
          {...{ book, file, pages, rtl, panel }}
          width={viewport.width}
          bookmarked={annotating.bookmarked}
          onBookmark={annotating.addBookmark}
          onPanel={setPanel}
          onPause={preload}
          onJump={jumpTo}
          onClose={navigation.goBack}
        />
      )}
      {panel && (
        <ReaderPanel
          {...{ panel, book, file, pages, rtl, annotating }}
          onJump={jumpTo}
          onClose={() => setPanel(null)}
        />
      )}
    </View>
  );
}
