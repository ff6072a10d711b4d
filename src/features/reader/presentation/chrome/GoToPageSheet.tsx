import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { pageTyped, printedNumber, type PageLabels } from '@/src/features/books/domain/pageLabels';
import { t } from '@/src/infrastructure/localization';

interface GoToPageSheetProps {
  labels: PageLabels;
  pageCount: number;
  onJump: (page: number) => void;
  onClose: () => void;
}

export function GoToPageSheet({ labels, pageCount, onJump, onClose }: GoToPageSheetProps) {
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();

  function go() {
    const page = pageTyped(typed, labels, pageCount);
    if (page === null) return setRefused(typed);
    onClose();
    onJump(page);
  }

  return (
    <Sheet
      compact
      centred
      title={t('reader.goTo.title')}
      onClose={onClose}
      action={<Button small label={t('reader.goTo.go')} onPress={go} />}
    >
      <TextField
        autoFocus
        testID="go-to-page"
        label={t('reader.goTo.field')}
        placeholder={`${printedNumber(1, labels)} – ${printedNumber(pageCount, labels)}`}
        error={refused === typed ? t('reader.goTo.none') : undefined}
        inputMode={labels.some((label) => /\D/.test(label)) ? 'text' : 'numeric'}
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
    </Sheet>
  );
}
