import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCloudActions } from '@/src/features/cloud/presentation/useCloudActions';
import { useImportPicker } from '@/src/features/importing/presentation/useImportPicker';
import { t } from '@/src/infrastructure/localization';

export function EmptyLibrary() {
  const pickFiles = useImportPicker();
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
    </EmptyState>
  );
}
