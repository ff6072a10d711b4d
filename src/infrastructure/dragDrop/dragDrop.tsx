import { DragDropContentView } from 'expo-drag-drop-content-view';
import { Platform, View } from 'react-native';

import type { OutgoingFile } from '../sharing/contract';
import { namedCopy } from '../sharing/namedCopy';
import type { DraggableFile, DragSourceProps, DropAreaProps } from './contract';

/** Takes drops on its children alone. */
export function DropArea({ onDrag, onDrop, children }: DropAreaProps) {
  return (
    <DragDropContentView
      testID="drop-area"
      onDropListeningStart={() => onDrag('nearby')}
      onEnter={() => onDrag('over')}
      onExit={() => onDrag('nearby')}
      onDragEnd={() => onDrag('none')}
      onDrop={({ assets }) =>
        onDrop(
          assets.flatMap(({ uri, fileName = '' }) =>
            // iOS has made us a copy in the cache; Android lends the provider's file.
            uri ? [{ name: fileName, size: null, source: uri, disposable: uri.startsWith('file:') }] : [],
          ),
        )
      }
    >
      {children}
    </DragDropContentView>
  );
}

export async function prepareDrag(file: OutgoingFile): Promise<DraggableFile> {
  const copy = await namedCopy(file, 'drag');
  return { ...file, uri: Platform.OS === 'android' ? copy.contentUri : copy.uri };
}

export function DragSource({ file, children }: DragSourceProps) {
  return (
    <DragDropContentView
      testID="drag-source"
      draggableSources={[{ type: 'file', value: file.uri }]}
      allowedMimeTypes={[]}
    >
      {/* The long press has to reach the native view itself. */}
      <View collapsable={false} pointerEvents="none">
        {children}
      </View>
    </DragDropContentView>
  );
}
