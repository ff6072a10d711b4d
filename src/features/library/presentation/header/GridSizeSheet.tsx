import { Slider } from '@/components/form/Slider';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';

import { useGridLayout } from '../grid/useGridLayout';

export function GridSizeSheet({ onClose }: { onClose: () => void }) {
  const { columns, range, chooseColumns } = useGridLayout();
  const count = (
    <Text variant="small" tone="muted">
      {t('library.gridSize.columns', { count: columns })}
    </Text>
  );
  return (
    <Sheet peek compact title={t('library.gridSize.title')} action={count} onClose={onClose}>
      <Slider
        testID="grid-size"
        label={t('library.gridSize.slider')}
        value={columns}
        {...range}
        step={1}
        onChange={chooseColumns}
      />
    </Sheet>
  );
}
