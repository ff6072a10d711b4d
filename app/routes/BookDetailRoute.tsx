import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { useRelink } from '@/src/features/importing/presentation/useRelink';
import { BookDetailScreen } from '@/src/features/metadata/presentation/BookDetailScreen';
import type { StackRoutes } from '@/src/infrastructure/navigation/routes';

export function BookDetailRoute({ route }: NativeStackScreenProps<StackRoutes, 'BookDetail'>) {
  return <BookDetailScreen {...route.params} onRelink={useRelink()} />;
}
