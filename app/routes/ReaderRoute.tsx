import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { ReaderScreen } from '@/src/features/reader/presentation/ReaderScreen';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';

export function ReaderRoute({ route }: NativeStackScreenProps<StackRoutes, 'Reader'>) {
  return <ReaderScreen {...route.params} />;
}
