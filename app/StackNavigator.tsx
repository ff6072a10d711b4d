import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/src/infrastructure/navigation/routes';

import { BatchEditRoute } from './routes/BatchEditRoute';
import { BookDetailRoute } from './routes/BookDetailRoute';
import { DefaultReaderRoute } from './routes/DefaultReaderRoute';
import { ReaderRoute } from './routes/ReaderRoute';
import { RulesRoute } from './routes/RulesRoute';
import { SeriesRoute } from './routes/SeriesRoute';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// A swipe from the edge turns a page, so it must not also close the book.
const READER_OPTIONS = {
  animation: 'fade',
  animationDuration: 120,
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const;

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Reader" component={ReaderRoute} options={READER_OPTIONS} />
      <Stack.Screen name="Series" component={SeriesRoute} />
      <Stack.Screen name="BookDetail" component={BookDetailRoute} />
      <Stack.Screen name="BatchEdit" component={BatchEditRoute} />
      <Stack.Screen name="Rules" component={RulesRoute} />
      <Stack.Screen name="DefaultReader" component={DefaultReaderRoute} />
    </Stack.Navigator>
  );
}
