import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { BatchEditScreen } from '@/src/features/metadata/presentation/BatchEditScreen';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';

export function BatchEditRoute({ route }: NativeStackScreenProps<StackRoutes, 'BatchEdit'>) {
  return <BatchEditScreen {...route.params} />;
}
