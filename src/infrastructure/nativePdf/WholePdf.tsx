import { useState } from 'react';
import Pdf from 'react-native-pdf';

import { nativeUri } from '../files/location';
import type { WholePdfProps } from './contract';

export const readsWholePdf: boolean = true;

/** A whole document in the platform's own viewer. It is rendered once, as any new prop reopens the file. */
export function WholePdf({ path, firstShown, onPage, onError }: WholePdfProps) {
  const [pdf] = useState(() => (
    <Pdf
      source={{ uri: nativeUri(path) }}
      page={firstShown}
      style={{ flex: 1 }}
      onPageChanged={onPage}
      onError={onError}
    />
  ));
  return pdf;
}
