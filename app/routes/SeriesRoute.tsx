import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { SeriesScreen } from '@/src/features/library/presentation/SeriesScreen';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';

export function SeriesRoute({ route }: NativeStackScreenProps<StackRoutes, 'Series'>) {
  return <SeriesScreen {...route.params} />;
}
