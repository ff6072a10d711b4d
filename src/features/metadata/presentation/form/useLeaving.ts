import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { confirmDiscard } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';

/** The ways out of a screen with a form. Going back with unsaved edits asks first. */
export function useLeaving(dirty: boolean) {
  const navigation = useNavigation();
  const settled = useRef(false);
  const [saving, setSaving] = useState(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (settled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const back = () => navigation.goBack();
  useDismiss(back, { active: useIsFocused() });

  function leave() {
    settled.current = true;
    if (navigation.isFocused()) back();
  }

  /** Leaves once the store is on disk. If it cannot be written, says so and stays. */
  async function leaveWhenStored(): Promise<boolean> {
    // The toast that tells of a failure would lie behind the keyboard.
    Keyboard.dismiss();
    setSaving(true);
    const saved = await saveIfPossible();
    if (saved) leave();
    else {
      setSaving(false);
      showToast(t('metadata.notSaved'));
    }
    return saved;
  }

  return { back, leave, leaveWhenStored, saving };
}
