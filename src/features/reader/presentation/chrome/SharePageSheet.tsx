import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/src/infrastructure/localization';

interface SharePageSheetProps {
  pages: readonly number[];
  onShare: (page: number) => void;
  onClose: () => void;
}

/** Asks which page of a spread to share. */
export function SharePageSheet({ pages, onShare, onClose }: SharePageSheetProps) {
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
            title={t('common.page', { page })}
            onPress={() => choose(page)}
          />
        ))}
      </View>
    </Sheet>
  );
}
