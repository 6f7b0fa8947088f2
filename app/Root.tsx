import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Themed } from '@/components/ui/Themed';
import { SessionContext, useSession } from '@/context/session';
import type { Session } from '@/services/account/session';
import { SignInScreen } from './account/SignInScreen';
import { SignedIn } from './SignedIn';

void SplashScreen.preventAutoHideAsync();

function Gate() {
  const { starting, workspace } = useStore(useSession().state);
  const [fontsLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const ready = !starting && (fontsLoaded || fontError !== null);
  const [sawSignIn, setSawSignIn] = useState(false);
  if (!starting && !workspace && !sawSignIn) setSawSignIn(true);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return workspace ? <SignedIn workspace={workspace} startOnMap={sawSignIn} /> : <SignInScreen />;
}

export function Root({ session }: { session: Session }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          <SessionContext value={session}>
            <Portal.Host>
              <Gate />
            </Portal.Host>
          </SessionContext>
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
