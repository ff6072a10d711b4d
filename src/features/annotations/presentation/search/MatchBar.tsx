import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useDismiss } from '@/src/infrastructure/keys/useKeys';
import { t } from '@/src/infrastructure/localization';

import { FloatingBar } from '../marks/FloatingBar';

interface MatchBarProps {
  current: number;
  count: number;
  onChoose: (index: number) => void;
  onList: () => void;
  onEnd: () => void;
}

export function MatchBar({ current, count, onChoose, onList, onEnd }: MatchBarProps) {
  useDismiss(onEnd);
  return (
    <FloatingBar>
      <IconButton
        icon="chevronUp"
        label={t('annotations.search.previous')}
        onPress={() => onChoose((current + count - 1) % count)}
      />
      <Button
        small
        variant="ghost"
        testID="match-position"
        label={t('annotations.search.position', { position: current + 1, count })}
        accessibilityHint={t('annotations.search.all')}
        onPress={onList}
      />
      <IconButton
        icon="chevronDown"
        label={t('annotations.search.next')}
        onPress={() => onChoose((current + 1) % count)}
      />
      <IconButton icon="close" tone="muted" label={t('annotations.search.end')} onPress={onEnd} />
    </FloatingBar>
  );
}
