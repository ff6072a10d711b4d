import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import { engineErrorCode } from '@/src/engine/protocol/errors';
import type { PageText } from '@/src/engine/protocol/values';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { logged } from '@/src/shared/log';

import { letterAround, letterAt, spanning, wordAround, wordAt, type TextRange } from '../../domain/selection';

export interface Selection {
  page: number;
  text: PageText;
  /** The part that stays put while a finger moves the other end. */
  anchor: TextRange;
  range: TextRange;
}

export function useSelection(file: BookFile, pages: readonly number[]) {
  const [selection, setSelection] = useState<Selection | null>(null);
  // Turning away from the page ends the selection.
  if (selection && !pages.some((page) => Math.abs(page - selection.page) <= 1)) setSelection(null);

  const select = (page: number, x: number, y: number) =>
    engineClient.pageText(file, page, { priority: 'screen' }).then(
      (text) => {
        const word = wordAt(text, x, y);
        setSelection(word && { page, text, anchor: word, range: word });
        if (word) selectionAsync().catch(logged('Haptics'));
        else if (text.text.trim() === '') showToast(t('annotations.selection.noText'));
      },
      (error: unknown) => showToast(t(`cause.${engineErrorCode(error)}`)),
    );

  const extend = (x: number, y: number, by: 'word' | 'letter') =>
    setSelection((before) => {
      const index = before && letterAt(before.text, x, y);
      if (!before || index === null) return before;
      return {
        ...before,
        range: spanning(before.anchor, (by === 'word' ? wordAround : letterAround)(before.text, index)),
      };
    });

  const grab = (end: 'start' | 'end') =>
    setSelection(
      (before) =>
        before && {
          ...before,
          anchor: letterAround(before.text, end === 'end' ? before.range.start : before.range.end - 1),
        },
    );

  return { selection, select, extend, grab, clear: () => setSelection(null) };
}

export type Selecting = ReturnType<typeof useSelection>;
