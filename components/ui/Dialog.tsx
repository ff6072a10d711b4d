import { useSyncExternalStore } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useFocusScope } from '@/src/infrastructure/keys/useFocusScope';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { radius, shadow, space } from '@/src/infrastructure/theme/scales';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { createCell } from '@/src/shared/cell';

import { Button } from './Button';
import { useEntrance } from './entrances';
import { Layer } from './Layer';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

const open = createCell<OpenQuestion | null>(null);

/** Asks before something that cannot be taken back. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  open.get()?.answer(false);
  return new Promise((resolve) => {
    open.set({
      ...question,
      answer(confirmed) {
        open.set(null);
        resolve(confirmed);
      },
    });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
}

export function DialogHost() {
  const question = useSyncExternalStore(open.subscribe, open.get);
  return question && <Dialog {...question} />;
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  danger,
  answer,
}: OpenQuestion) {
  const styles = useStyles();
  const entrance = useEntrance('fade');
  const scope = useFocusScope(true);
  const cancel = () => answer(false);
  useDismiss(cancel, { modal: true });
  return (
    <Layer modal style={styles.layer}>
      <Scrim onPress={cancel} />
      <Animated.View style={[styles.card, entrance]}>
        <View
          ref={scope}
          role="alertdialog"
          aria-modal
          aria-label={title}
          testID="dialog"
          style={styles.content}
        >
          <ScrollView contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          <View style={styles.buttons}>
            <Button variant="secondary" label={cancelLabel} onPress={cancel} style={styles.button} />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              testID="dialog-confirm"
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </View>
      </Animated.View>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.sheet,
  },
  content: { flexShrink: 1, padding: 20, gap: 20 },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
}));
