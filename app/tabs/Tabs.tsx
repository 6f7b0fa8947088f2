import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { FloatingTabs } from '@/components/navigation/FloatingTabs';
import type { TabRoutes } from '@/constants/routes';
import { useAccount } from '@/hooks/use-account';
import { useOpenRequests } from '@/hooks/use-open-requests';
import { ActivitiesScreen } from './ActivitiesScreen';
import { ClientsScreen } from './ClientsScreen';
import { DashboardScreen } from './DashboardScreen';
import { MapScreen } from './MapScreen';

// On by default on phones. Without it a browser goes on styling and painting the tabs behind the open one.
if (!screensEnabled()) enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { canAssign } = useAccount().user;
  const { requests } = useOpenRequests();
  return (
    <Tab.Navigator tabBar={(props) => <FloatingTabs {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tab.Screen name="Activities" getComponent={() => ActivitiesScreen} />
      <Tab.Screen
        name="Dashboard"
        getComponent={() => DashboardScreen}
        options={{ tabBarBadge: canAssign ? requests.length : 0 }}
      />
    </Tab.Navigator>
  );
}
