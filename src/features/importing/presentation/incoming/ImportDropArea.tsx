import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Portal } from '@/components/ui/Portal';
import { Text } from '@/components/ui/Text';
import type { DragState } from '@/src/infrastructure/dragDrop/contract';
import { DropArea } from '@/src/infrastructure/dragDrop/dragDrop';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';
import { radius, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

import { importFoldersAndTell } from '../useImportPicker';

/** Lies around the Import button, which on a phone is where files are dropped. */
export function ImportDropArea({ children }: PropsWithChildren) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [drag, setDrag] = useState<DragState>('none');
  return (
    <>
      <DropArea
        onDrag={setDrag}
        onDrop={(files, folders = []) => dispatch(importFoldersAndTell(folders, files))}
      >
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </DropArea>
      {drag !== 'none' && (
        <Portal>
          <View style={[styles.overlay, drag === 'over' && styles.over]}>
            <Card style={styles.card}>
              <IconTile icon="import" size={64} />
              <Text variant="heading">{t(drag === 'over' ? 'tabs.dropToImport' : 'tabs.dropOnButton')}</Text>
            </Card>
          </View>
        </Portal>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { paddingHorizontal: space.md, paddingBottom: space.lg },
  overlay: {
    ...StyleSheet.absoluteFill,
    margin: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  over: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
  card: { alignItems: 'center', gap: space.md, padding: space.xl },
}));
