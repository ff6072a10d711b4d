import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCloudActions } from '@/src/features/cloud/presentation/useCloudActions';
import { useImportPicker } from '@/src/features/importing/presentation/useImportPicker';
import { useSampleBooks } from '@/src/features/importing/presentation/useSampleBooks';
import { t } from '@/src/infrastructure/localization';

export function EmptyLibrary() {
  const pickFiles = useImportPicker();
  const addSamples = useSampleBooks();
  const cloud = useCloudActions();
  return (
    <EmptyState icon="library" title={t('library.empty.title')} message={t('library.empty.message')}>
      <Button icon="import" label={t('tabs.import')} onPress={() => pickFiles()} />
      <Button
        variant="secondary"
        icon="cloud"
        label={t('library.empty.cloud')}
        onPress={() => cloud.connect()}
      />
      <Button small variant="ghost" label={t('library.empty.samples')} onPress={() => addSamples()} />
    </EmptyState>
  );
}
