import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/infrastructure/localization';
import { NewerFormatError } from '@/src/infrastructure/store/format';
import { usePalette } from '@/src/infrastructure/theme/theme';

export type OpeningProblem = { step: 'slow' } | { step: 'elsewhere' } | { step: 'failed'; error: unknown };

interface StoreProblemProps {
  problem: OpeningProblem;
  onRetry: () => void;
}

/** Takes the whole app's place while the library cannot be opened. */
export function StoreProblem(props: StoreProblemProps) {
  return (
    <Screen testID="store-problem">
      <Explanation {...props} />
    </Screen>
  );
}

function Explanation({ problem, onRetry }: StoreProblemProps) {
  const colors = usePalette();
  if (problem.step === 'slow')
    return (
      <EmptyState icon="library" title={t('storage.slow.title')} message={t('storage.slow.message')}>
        <ActivityIndicator aria-label={t('storage.slow.title')} color={colors.primary} />
      </EmptyState>
    );
  if (problem.step === 'elsewhere')
    return (
      <EmptyState icon="copy" title={t('storage.elsewhere.title')} message={t('storage.elsewhere.message')} />
    );
  if (problem.error instanceof NewerFormatError)
    return <EmptyState icon="info" title={t('storage.newer.title')} message={t('storage.newer.message')} />;
  return (
    <EmptyState danger icon="storage" title={t('storage.unread.title')} message={t('storage.unread.message')}>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Text selectable variant="note" tone="muted" style={{ textAlign: 'center' }}>
        {problem.error instanceof Error ? problem.error.message : String(problem.error)}
      </Text>
    </EmptyState>
  );
}
