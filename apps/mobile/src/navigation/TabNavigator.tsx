import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CalendarScreen } from '../screens/CalendarScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { MoneyScreen } from '../screens/MoneyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { AssistantsNavigator } from './AssistantsNavigator';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="chat" component={ChatScreen} />
      <Tab.Screen name="money" component={MoneyScreen} />
      <Tab.Screen name="assistants" component={AssistantsNavigator} />
      <Tab.Screen name="calendar" component={CalendarScreen} />
      <Tab.Screen name="settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
