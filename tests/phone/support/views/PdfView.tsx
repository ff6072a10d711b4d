import fs from 'node:fs';

import { createElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { device } from '../device';
import { isAndroid } from '../disk';

/** react-native-pdf. It draws nothing, and objects to each use that is known to go wrong on a phone. */
export default function PdfView(props) {
  const { source, style, page, singlePage } = props;
  const nativeProps = JSON.stringify({ ...props, style: StyleSheet.flatten(style), children: undefined });
  const [propsAtMount] = useState(nativeProps);
  useEffect(() => {
    if (nativeProps !== propsAtMount)
      device.violations.push('A PDF view was changed, which reopens its file');
  }, [nativeProps, propsAtMount]);

  const load = useEffectEvent(() => {
    if (isAndroid && singlePage) device.violations.push('A PDF view for each page can crash Android');
    try {
      const file = device.pathOf(source.uri);
      const pageCount = singlePage ? 1 : fs.readFileSync(file, 'latin1').match(/\/Type\s*\/Page\b/g).length;
      fs.statSync(file);
      const { width, height } = StyleSheet.flatten(style);
      // With singlePage, Android counts one page whatever the book holds.
      props.onLoadComplete?.(pageCount, file, { width, height }, []);
      props.onPageChanged?.(singlePage ? 1 : page, pageCount);
    } catch (error) {
      props.onError?.(error);
    }
  });
  useEffect(() => {
    const loading = setImmediate(load);
    return () => clearImmediate(loading);
  }, []);

  return createElement('PdfView', props);
}
