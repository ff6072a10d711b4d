import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { CurvedTabBar } from '@/components/ui/CurvedTabBar';
import type { IconName } from '@/components/ui/icons';
import { ImportDropArea } from '@/src/features/importing/presentation/incoming/ImportDropArea';
import { useImportPicker } from '@/src/features/importing/presentation/useImportPicker';
import { t } from '@/src/infrastructure/localization';
import type { TabRoutes } from '@/src/infrastructure/navigation/routes';

import { HistoryRoute } from './routes/HistoryRoute';
import { LibraryRoute } from './routes/LibraryRoute';
import { NotesRoute } from './routes/NotesRoute';
import { SettingsRoute } from './routes/SettingsRoute';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Library: 'library',
  History: 'history',
  Notes: 'notes',
  Settings: 'settings',
};

function itemOf(routeName: string) {
  const name = routeName as keyof TabRoutes;
  return { icon: TAB_ICONS[name], label: t(`tabs.${name}`) };
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { importPickedFiles } = useImportPicker();
  const action = {
    icon: 'add',
    label: t('tabs.import'),
    testID: 'import-button',
    onPress: importPickedFiles,
  } as const;
  return (
    <CurvedTabBar
      state={state}
      navigation={navigation}
      itemOf={itemOf}
      action={action}
      ActionFrame={ImportDropArea}
    />
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Library" component={LibraryRoute} />
      <Tabs.Screen name="History" component={HistoryRoute} />
      <Tabs.Screen name="Notes" component={NotesRoute} />
      <Tabs.Screen name="Settings" component={SettingsRoute} />
    </Tabs.Navigator>
  );
}
