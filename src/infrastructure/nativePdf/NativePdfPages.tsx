import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { nativeUri } from '../files/location';
import type { NativePdfPage, NativePdfPagesProps } from './contract';

/** On Android, a view that comes and goes with each page can take the whole process down. */
export const drawsRestingPages = Platform.OS === 'ios';

/** Each view opens its own copy of the document. */
const MOST_VIEWS = 4;
/** A view reports that it has loaded before it has drawn, and is blank in between. */
const DRAWN_AFTER_MS = 400;
/** Removing a view that is still drawing can crash. */
const LINGER_MS = 1000;

/** Any change of a prop reopens the file, so another page or size is another view. */
const keyOf = ({ page, box }: NativePdfPage) => `${page} ${box.width} ${box.height}`;

/** Draws pages with the platform's own PDF renderer. After any error it draws nothing. */
export function NativePdfPages({ path, pages }: NativePdfPagesProps) {
  const [mounted, setMounted] = useState<NativePdfPage[]>([]);
  const [failed, setFailed] = useState(false);
  const wanted = failed ? [] : pages;
  const missing = wanted.filter((page) => !mounted.some((view) => keyOf(view) === keyOf(page)));
  if (missing.length > 0 && mounted.length + missing.length <= MOST_VIEWS)
    setMounted([...mounted, ...missing]);

  return mounted.map((view) => (
    <PdfPage
      key={keyOf(view)}
      uri={nativeUri(path)}
      view={view}
      shownAt={wanted.find((page) => keyOf(page) === keyOf(view))?.box}
      onSpent={() => setMounted((views) => views.filter((other) => other !== view))}
      onError={() => setFailed(true)}
    />
  ));
}

interface PdfPageProps {
  uri: string;
  view: NativePdfPage;
  shownAt: NativePdfPage['box'] | undefined;
  onSpent(): void;
  onError(): void;
}

function PdfPage({ uri, view: { page, box }, shownAt, onSpent, onError }: PdfPageProps) {
  const [stage, setStage] = useState<'loading' | 'drawing' | 'done'>('loading');
  const wanted = shownAt !== undefined;
  const spend = useEffectEvent(onSpent);

  useEffect(() => {
    if (stage === 'loading' || (stage === 'done' && wanted)) return;
    const timer =
      stage === 'drawing' ? setTimeout(() => setStage('done'), DRAWN_AFTER_MS) : setTimeout(spend, LINGER_MS);
    return () => clearTimeout(timer);
  }, [stage, wanted]);

  const [pdf] = useState(() => (
    <Pdf
      source={{ uri }}
      page={page}
      singlePage
      spacing={0}
      scrollEnabled={false}
      enableDoubleTapZoom={false}
      style={{ width: box.width, height: box.height, backgroundColor: '#ffffff' }}
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => setStage((before) => (before === 'loading' ? 'drawing' : before))}
      onError={() => {
        setStage('done');
        onError();
      }}
    />
  ));

  const { x, y } = shownAt ?? box;
  return (
    <View
      aria-hidden
      // Flattening this view in or out would detach the PDF view, which then forgets its page.
      collapsable={false}
      style={[styles.page, { left: x, top: y, opacity: wanted && stage === 'done' ? 1 : 0 }]}
    >
      {pdf}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', pointerEvents: 'none' },
});
