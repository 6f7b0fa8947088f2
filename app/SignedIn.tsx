import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastHost } from '@/components/ui/ToastHost';
import type { Routes } from '@/constants/routes';
import { WorkspaceContext } from '@/context/session';
import { usePalette, useScheme } from '@/hooks/use-palette';
import type { Workspace } from '@/services/workspace';
import { chat } from './chat';
import { clients } from './clients';
import { directions } from './directions';
import { inventory } from './inventory';
import { media } from './media';
import { placement } from './placement';
import { places } from './places';
import { Tabs } from './tabs/Tabs';

const FEATURES = Object.entries({ chat, clients, directions, inventory, media, placement, places });
const SCREENS = FEATURES.flatMap(([, { screens }]) => Object.entries(screens));
const Stack = createNativeStackNavigator<Routes>();
const ON_MAP = { routes: [{ name: 'Tabs' }] };
// From iOS 26 a rightward drag anywhere goes back, which would fight the maps and the photo pager.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const linking: LinkingOptions<Routes> = {
  prefixes: ['roofward://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: '', Clients: 'clients', Activities: 'activities', Dashboard: 'dashboard' } },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};

/** `startOnMap` ignores the link that opened the app: it may have been meant for the previous user. */
export function SignedIn({ workspace, startOnMap }: { workspace: Workspace; startOnMap: boolean }) {
  const { primary, page, card, ink, line, lamp } = usePalette();
  const colors = { primary, card, background: page, text: ink, border: line, notification: lamp };
  const [navigable, setNavigable] = useState(false);
  const [docked, setDocked] = useState(0);
  return (
    <WorkspaceContext value={workspace}>
      <NavigationContainer
        linking={linking}
        initialState={startOnMap ? ON_MAP : undefined}
        theme={{ ...DefaultTheme, dark: useScheme() === 'dark', colors }}
        documentTitle={{ enabled: false }}
        onReady={() => setNavigable(true)}
      >
        <ToastHost lift={docked}>
          <Portal.Host>
            <Stack.Navigator screenOptions={OPTIONS}>
              <Stack.Screen name="Tabs" component={Tabs} />
              {SCREENS.map(([name, { load }]) => (
                <Stack.Screen key={name} name={name as keyof Routes} getComponent={load as () => ComponentType} />
              ))}
            </Stack.Navigator>
            <View onLayout={({ nativeEvent }) => setDocked(nativeEvent.layout.height)}>
              {navigable && FEATURES.map(([name, { Resident }]) => Resident && <Resident key={name} />)}
            </View>
          </Portal.Host>
        </ToastHost>
      </NavigationContainer>
    </WorkspaceContext>
  );
}
