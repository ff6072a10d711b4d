import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCloudActions } from '@/src/features/cloud/presentation/useCloudActions';
import { useImportPicker } from '@/src/features/importing/presentation/useImportPicker';
import { useSampleBooks } from '@/src/features/importing/presentation/useSampleBooks';
import { pickAndRestore } from '@/src/features/storage/presentation/backupActions';
import { t } from '@/src/infrastructure/localization';
import { useAppDispatch } from '@/src/infrastructure/store/state';

export function EmptyLibrary() {
  const dispatch = useAppDispatch();
  const { importPickedFiles, importPickedFolder } = useImportPicker();
  const addSamples = useSampleBooks();
  const cloud = useCloudActions();
  return (
    <EmptyState icon="library" title={t('library.empty.title')} message={t('library.empty.message')}>
      <Button icon="import" label={t('tabs.import')} onPress={importPickedFiles} />
      <Button
        variant="secondary"
        testID="import-folder"
        icon="folder"
        label={t('importing.folder')}
        onPress={importPickedFolder}
      />
      <Button
        variant="secondary"
        icon="cloud"
        label={t('library.empty.cloud')}
        onPress={() => cloud.connect()}
      />
      <Button small variant="ghost" label={t('library.empty.samples')} onPress={() => addSamples()} />
      <Button
        small
        variant="ghost"
        label={t('library.empty.restore')}
        onPress={() => dispatch(pickAndRestore())}
      />
    </EmptyState>
  );
}
