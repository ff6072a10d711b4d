import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';

import { createCell } from '@/src/shared/cell';

const layers = createCell<readonly { id: string; modal: boolean }[]>([]);

/**
 * The screens, or something over them. A phone's screen reader ignores `aria-modal`, so each layer hides
 * itself from it while a modal one lies on top.
 */
export function Layer({ modal = false, ...props }: ViewProps & { modal?: boolean }) {
  const id = useId();
  useLayoutEffect(() => {
    layers.set([...layers.get(), { id, modal }]);
    return () => layers.set(layers.get().filter((layer) => layer.id !== id));
  }, [id, modal]);
  const covered = useSyncExternalStore(layers.subscribe, () => {
    const place = layers.get().findIndex((layer) => layer.id === id);
    return place >= 0 && layers.get().some((layer, index) => layer.modal && index > place);
  });

  return (
    <View
      testID="layer"
      // Flattened in and out, it would detach everything in it.
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}
