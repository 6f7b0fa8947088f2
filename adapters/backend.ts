import Constants from 'expo-constants';
import { persistence } from '@/services/account/persistence';
import { openBackend, type BackendSettings } from '@/services/backend';

export const connectBackend = () => openBackend(Constants.expoConfig?.extra as BackendSettings, persistence);
