import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/src/infrastructure/localization';

/** Stands in for an editor whose books were removed while it was open. */
export function Gone({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState icon="book" title={title}>
        <Button label={t('common.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
