import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageText, Rect, SearchHit, Size } from '@/src/engine/protocol/values';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { logged } from '@/src/shared/log';

import { rectOf, type Highlight } from '../../domain/annotation';
import { gripAt, lineRects } from '../../domain/selection';
import { SelectionHandle } from './SelectionHandle';
import type { Selecting } from './useSelection';

// Pages are paper whatever the app's theme, so these are fixed.
const HIGHLIGHT_ALPHA = '61';
const SELECTED = '#0F5CA34d';
const MATCH = '#4dabf74d';
const CURRENT_MATCH = '#ff7a0066';

export interface MarkedPage {
  page: number;
  /** In points, before any zoom. */
  size: Size;
  zoom: number;
}

interface PageMarksProps extends MarkedPage {
  file: BookFile;
  highlights: readonly Highlight[];
  hits: readonly SearchHit[];
  currentHit: SearchHit | undefined;
  selecting: Selecting;
}

/** Everything drawn over one page: its highlights, its matches and the selection. */
export function PageMarks({
  file,
  page,
  size,
  zoom,
  highlights,
  hits,
  currentHit,
  selecting,
}: PageMarksProps) {
  const ownHits = hits.filter((hit) => hit.page === page);
  const selection = selecting.selection?.page === page ? selecting.selection : null;
  return (
    <>
      {highlights
        .filter((highlight) => highlight.page === page)
        .map(({ id, rects, color }) => (
          <Lines key={id} testID="highlight-mark" rects={rects.map(rectOf)} color={color + HIGHLIGHT_ALPHA} />
        ))}
      {ownHits.length > 0 && <Matches {...{ file, page, currentHit }} hits={ownHits} />}
      {selection && (
        <Lines testID="selection-mark" rects={lineRects(selection.text, selection.range)} color={SELECTED} />
      )}
      {selection &&
        (['start', 'end'] as const).map((end) => {
          const grip = gripAt(selection.text, selection.range, end);
          return grip && <SelectionHandle key={end} {...grip} {...{ end, size, zoom, selecting }} />;
        })}
    </>
  );
}

function Matches({
  file,
  page,
  hits,
  currentHit,
}: Pick<PageMarksProps, 'file' | 'page' | 'hits' | 'currentHit'>) {
  const [text, setText] = useState<PageText>();
  useEffect(() => {
    const job = new AbortController();
    // Without its boxes the page is merely left unmarked; the list still shows the match.
    engineClient
      .pageText(file, page, { priority: 'neighbour', signal: job.signal })
      .then(setText, logged('Marking matches'));
    return () => job.abort();
  }, [file, page]);
  return (
    text &&
    hits.map((hit) => (
      <Lines
        key={hit.start}
        testID="match-mark"
        rects={lineRects(text, hit)}
        color={hit === currentHit ? CURRENT_MATCH : MATCH}
      />
    ))
  );
}

function Lines({ rects, color, testID }: { rects: Rect[]; color: string; testID: string }) {
  return rects.map(({ x, y, w, h }, index) => (
    <View
      key={index}
      testID={testID}
      style={[
        styles.line,
        {
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          width: `${w * 100}%`,
          height: `${h * 100}%`,
          backgroundColor: color,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  line: { position: 'absolute', borderRadius: 1, pointerEvents: 'none' },
});
