import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { connectBackend } from '@/adapters/backend';
import { push } from '@/adapters/push';
import { Root } from '@/app/Root';
import { createSession } from '@/services/account/session';
import { createCrashReporter } from '@/services/crashes/reporter';
import { watchUncaught } from '@/services/crashes/uncaught';
import { watchNetwork } from '@/services/network';
import { silenceWhileSignedOut } from '@/services/push/silence';
import { sendInBackground } from '@/services/sync/background';
import { files } from '@/storage/files';
import { vault } from '@/storage/vault';

const session = createSession(connectBackend(), { vault, files, watchNetwork });
const onCrash = createCrashReporter(session, { version: Constants.expoConfig?.version, platform: Platform.OS });
watchUncaught(onCrash);
silenceWhileSignedOut(session, () => push.unregister());
sendInBackground(session);

registerRootComponent(() => createElement(Root, { session, onCrash }));
