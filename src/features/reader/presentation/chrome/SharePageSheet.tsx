import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { pageName, type PageLabels } from '@/src/features/books/domain/pageLabels';
import { t } from '@/src/infrastructure/localization';

interface SharePageSheetProps {
  pages: readonly number[];
  labels: PageLabels;
  onShare: (page: number) => void;
  onClose: () => void;
}

/** Asks which page of a spread to share. */
export function SharePageSheet({ pages, labels, onShare, onClose }: SharePageSheetProps) {
  const choose = (page: number) => {
    onClose();
    onShare(page);
  };
  return (
    <Sheet compact title={t('reader.share')} onClose={onClose}>
      <View>
        {pages.map((page) => (
          <Row
            flush
            key={page}
            icon="share"
            title={t('common.page', { page: pageName(page, labels) })}
            onPress={() => choose(page)}
          />
        ))}
      </View>
    </Sheet>
  );
}
