import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { connectBackend } from '@/adapters/backend';
import { Root } from '@/app/Root';
import { createSession } from '@/services/account/session';
import { watchNetwork } from '@/services/network';
import { files } from '@/storage/files';
import { vault } from '@/storage/vault';

const session = createSession(connectBackend(), { vault, files, watchNetwork });

registerRootComponent(() => createElement(Root, { session }));
