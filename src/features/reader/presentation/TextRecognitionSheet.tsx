import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { ActivityIndicator } from 'react-native';

import { Field } from '@/components/form/Field';
import { SelectableText } from '@/components/form/SelectableText';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { exportPage } from '@/src/features/sharing/data/outgoing';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { t } from '@/src/infrastructure/localization';
import type { Script, TextRecognizer } from '@/src/infrastructure/ocr/contract';
import { createCell } from '@/src/shared/cell';

interface TextRecognitionSheetProps extends TextRecognizer {
  file: BookFile;
  pages: readonly number[];
  onClose: () => void;
}

// A reader of manga should not have to choose Japanese again on every page.
const chosenScript = createCell<Script>('Latin');

export function TextRecognitionSheet({
  file,
  pages,
  scripts,
  recognize,
  onClose,
}: TextRecognitionSheetProps) {
  const script = useSyncExternalStore(chosenScript.subscribe, chosenScript.get);
  const [result, setResult] = useState<{ request: string; text: string | null }>();
  const request = `${script} ${pages.join()}`;

  useEffect(() => {
    let wanted = true;
    const settle = (text: string | null) => wanted && setResult({ request, text });
    Promise.all(pages.map(async (page) => recognize(await exportPage(file, page), script))).then(
      (texts) => settle(texts.join('\n\n').trim()),
      () => settle(null),
    );
    return () => {
      wanted = false;
    };
  }, [file, pages, recognize, script, request]);

  const text = result?.request === request ? result.text : undefined;
  const copy = (copied: string) => setStringAsync(copied).then(() => showToast(t('reader.ocr.copied')));

  return (
    <Sheet
      beside
      title={t('reader.recognition')}
      onClose={onClose}
      footer={text && <Button icon="copy" label={t('reader.ocr.copy')} onPress={() => copy(text)} />}
    >
      <Field label={t('reader.ocr.script')}>
        <ChoiceChips
          label={t('reader.ocr.script')}
          testID="script"
          options={scripts}
          labelOf={(option) => t(`reader.ocr.scripts.${option}`)}
          value={script}
          onChange={chosenScript.set}
        />
      </Field>
      {text === undefined ? (
        <ActivityIndicator aria-label={t('reader.ocr.working')} />
      ) : text ? (
        <SelectableText testID="recognised-text" text={text} />
      ) : (
        <Text tone="muted">{t(text === null ? 'reader.ocr.failed' : 'reader.ocr.nothing')}</Text>
      )}
    </Sheet>
  );
}
