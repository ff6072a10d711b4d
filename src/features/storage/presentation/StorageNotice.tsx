import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import { useAppDispatch, useAppSelector } from '@/src/infrastructure/store/state';
import { storageStatusChanged } from '@/src/infrastructure/store/statusSlice';
import { shadow, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';

/** Says, until it is dismissed, that changes are not being saved or that the library had to be mended. */
export function StorageNotice() {
  const dispatch = useAppDispatch();
  const { writeFailure, unsavedChanges, repair } = useAppSelector((state) => state.storageStatus);
  if (writeFailure)
    return <UnsavedNotice key={unsavedChanges} message={t(`storage.unsaved.${writeFailure}`)} />;
  if (!repair) return null;
  return (
    <Notice title={t(`storage.${repair}.title`)} message={t(`storage.${repair}.message`)}>
      <Button
        small
        variant="secondary"
        label={t('common.close')}
        onPress={() => dispatch(storageStatusChanged({ repair: null }))}
      />
    </Notice>
  );
}

function UnsavedNotice({ message }: { message: string }) {
  // It can be put away, since making room means reaching the books beneath it.
  const [hidden, setHidden] = useState(false);
  const [retrying, setRetrying] = useState(false);
  if (hidden) return null;

  async function retry() {
    setRetrying(true);
    await saveIfPossible();
    setRetrying(false);
  }

  return (
    <Notice danger title={t('storage.unsaved.title')} message={message}>
      <Button small variant="ghost" label={t('common.close')} onPress={() => setHidden(true)} />
      <Button small label={t('common.retry')} busy={retrying} onPress={retry} />
    </Notice>
  );
}

interface NoticeProps extends PropsWithChildren {
  title: string;
  message: string;
  danger?: boolean;
}

function Notice({ title, message, danger, children }: NoticeProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`), [title, message]);
  return (
    <View style={[styles.layer, { top, left, right }]}>
      <Card role="alert" testID="storage-notice" style={styles.card}>
        <View style={styles.content}>
          <IconTile icon={danger ? 'warning' : 'storage'} danger={danger} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {message}
            </Text>
          </View>
        </View>
        <View style={styles.buttons}>{children}</View>
      </Card>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  layer: { position: 'absolute', alignItems: 'center', padding: space.sm, pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 520, gap: space.sm, boxShadow: shadow.floating },
  content: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}));
