import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/src/infrastructure/localization';

import { useImportPicker } from './useImportPicker';

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { importPickedFiles, importPickedFolder } = useImportPicker();
  const choosing = (pick: () => void) => () => {
    onClose();
    pick();
  };
  return (
    <Sheet compact title={t('tabs.import')} onClose={onClose}>
      <View>
        <Row
          flush
          testID="import-files"
          icon="file"
          title={t('importing.files')}
          onPress={choosing(importPickedFiles)}
        />
        <Row
          flush
          testID="import-folder"
          icon="folder"
          title={t('importing.folder')}
          note={t('importing.folderNote')}
          onPress={choosing(importPickedFolder)}
        />
      </View>
    </Sheet>
  );
}
