import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/src/infrastructure/localization';

export function NotForImages() {
  return (
    <EmptyState icon="image" title={t('annotations.notForImages')} message={t('annotations.onlyPdfs')} />
  );
}
