import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from './FloatingTabBar';
import { PasskeyOfferSheet } from '../components/account/PasskeyOfferSheet';
import { useAlertResponses } from '../hooks/useAlertResponses';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { ConversationListScreen } from '../screens/ConversationList/ConversationListScreen';
import { MyAppsScreen } from '../screens/MyApps/MyAppsScreen';
import { SmartHomeScreen } from '../screens/SmartHome/SmartHomeScreen';
import type { TabParamList } from '../types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useAlertResponses();

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
      >
        <Tab.Screen name="ConversationList" component={ConversationListScreen} />
        <Tab.Screen name="MyApps" component={MyAppsScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="SmartHome" component={SmartHomeScreen} />
      </Tab.Navigator>
      <PasskeyOfferSheet />
    </>
  );
}
