import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Backdrop } from '@/components/launch/Backdrop';
import { CrashScreen } from '@/components/launch/CrashScreen';
import { UpdatePrompt } from '@/components/launch/UpdatePrompt';
import { TapGuard } from '@/components/ui/TapGuard';
import { Themed } from '@/components/ui/Themed';
import { SessionContext, useSession } from '@/context/session';
import { useUpdate } from '@/hooks/use-update';
import type { Session } from '@/services/account/session';
import type { ReportCrash } from '@/services/crashes/reporter';
import { SignInScreen } from './account/SignInScreen';
import { SignedIn } from './SignedIn';

void SplashScreen.preventAutoHideAsync();

function Gate({ onCrash }: { onCrash?: ReportCrash }) {
  const { state, started } = useSession();
  const { starting, workspace } = useStore(state);
  const [failedToStart, setFailedToStart] = useState(false);
  const [fontsLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const ready = (!starting || failedToStart) && (fontsLoaded || fontError !== null);
  const [sawSignIn, setSawSignIn] = useState(false);
  if (!starting && !workspace && !sawSignIn) setSawSignIn(true);
  const [crashed, setCrashed] = useState(false);
  const update = useUpdate();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useEffect(() => {
    started.catch((error) => {
      setFailedToStart(true);
      void onCrash?.('promise', error);
    });
  }, [started, onCrash]);

  if (!ready) return null;
  if (starting) return <CrashScreen onRecover={reloadAppAsync} />;
  // The prompt stands outside the boundary: a version that keeps crashing is the one that most needs it.
  return (
    <>
      <ErrorBoundary
        onError={(error, { componentStack }) => onCrash?.('screen', error, componentStack ?? '')}
        onReset={() => setCrashed(true)}
        resetKeys={[workspace]}
        fallbackRender={({ resetErrorBoundary }) => <CrashScreen again={crashed} onRecover={resetErrorBoundary} />}
      >
        <Portal.Host>
          {!workspace && <SignInScreen />}
          {workspace && update?.required && <Backdrop />}
          {workspace && !update?.required && <SignedIn workspace={workspace} startOnMap={sawSignIn || crashed} />}
        </Portal.Host>
      </ErrorBoundary>
      {update && <UpdatePrompt update={update} />}
    </>
  );
}

export function Root({ session, onCrash }: { session: Session; onCrash?: ReportCrash }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          <SessionContext value={session}>
            <Portal.Host>
              <Gate onCrash={onCrash} />
            </Portal.Host>
          </SessionContext>
          <TapGuard />
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
