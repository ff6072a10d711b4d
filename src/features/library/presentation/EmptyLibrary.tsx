import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useImportPicker } from '@/src/features/importing/presentation/useImportPicker';
import { t } from '@/src/infrastructure/localization';

export function EmptyLibrary() {
  const pickFiles = useImportPicker();
  return (
    <EmptyState icon="library" title={t('library.empty.title')} message={t('library.empty.message')}>
      <Button icon="import" label={t('tabs.import')} onPress={() => pickFiles()} />
    </EmptyState>
  );
}
