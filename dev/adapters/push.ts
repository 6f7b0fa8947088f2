import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncNoop, once } from 'es-toolkit';
import { getApp, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { collection, connectFirestoreEmulator, getFirestore, onSnapshot, query, where } from 'firebase/firestore';
import { Alert, AppState, Platform } from 'react-native';
import { portsAt } from '@/dev/project';
import { TRAY, type TrayPush } from '@/dev/push-tray';
import type { PushAddress } from '@/domain/chat/push';
import { newId } from '@/services/ids';
import type { PushReceiver } from '@/services/push/push-service';

const TOKEN_KEY = 'dev-push-token';
const IN_BROWSER = Platform.OS === 'web';

let tap: ((address: PushAddress) => void) | undefined;
let shouldShow: ((address: PushAddress) => boolean) | undefined;

function show({ title, body, address }: TrayPush) {
  if (AppState.currentState === 'active' && !shouldShow?.(address)) return;
  const open = () => tap?.(address);
  if (!IN_BROWSER) return Alert.alert(title, body, [{ text: 'Later' }, { text: 'Open', onPress: open }]);
  new Notification(title, { body, tag: address.channel }).onclick = () => {
    window.focus();
    open();
  };
}

async function watchTray(token: string) {
  if (IN_BROWSER && (await globalThis.Notification?.requestPermission()) !== 'granted') return;
  const { host = '', port = 0 } = getAuth().emulatorConfig ?? {};
  const db = getFirestore(initializeApp(getApp().options, TRAY.database), TRAY.database);
  // The rules know nothing of the tray, so it is read as the emulator's owner.
  connectFirestoreEmulator(db, host, portsAt(Number(port) - portsAt(0).auth).firestore, { mockUserToken: 'owner' });
  let caughtUp = false;
  const mine = query(collection(db, TRAY.collection), where('token', '==', token));
  onSnapshot(mine, { includeMetadataChanges: true }, (snapshot) => {
    const arrived = caughtUp ? snapshot.docChanges().filter(({ type }) => type === 'added') : [];
    for (const { doc } of arrived) show(doc.data() as TrayPush);
    caughtUp ||= !snapshot.metadata.fromCache;
  });
}

/** Always gives a token, so that every push is logged. A browser that is allowed to also shows it. */
export const push: PushReceiver = {
  register: once(async () => {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev:${newId()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    void watchTray(token);
    return token;
  }),
  unregister: asyncNoop,
  onTap(handler) {
    tap = handler;
    return () => (tap = undefined);
  },
  onArrive(handler) {
    shouldShow = handler;
    return () => (shouldShow = undefined);
  },
};
