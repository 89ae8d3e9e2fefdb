import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { HeaderBar } from '../common';
import { EncyclopediaScreen } from '../encyclopedia';
import { ExploreScreen } from '../explore';
import { LogbookScreen } from '../logbook';
import { ProfileScreen, SettingsButton } from '../profile';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  header: ({ options }) => (
    <HeaderBar right={options.headerRight?.({ canGoBack: false })} />
  ),
};

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Encyclopedia" component={EncyclopediaScreen} />
      <Tab.Screen name="Logbook" component={LogbookScreen} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ headerRight: () => <SettingsButton /> }}
      />
    </Tab.Navigator>
  );
}
