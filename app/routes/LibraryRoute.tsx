import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { LibraryScreen } from '@/src/features/library/presentation/LibraryScreen';
import type { TabRoutes } from '@/src/infrastructure/navigation/routes';

export function LibraryRoute({ route }: BottomTabScreenProps<TabRoutes, 'Library'>) {
  return <LibraryScreen {...route.params} />;
}
