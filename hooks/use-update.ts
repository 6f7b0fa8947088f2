import { noop } from 'es-toolkit';
import Constants from 'expo-constants';
import { useSyncExternalStore } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { storeLink, updateNeed } from '@/domain/launch/updates';

const NO_CHANGES = () => noop;

export type Update = NonNullable<ReturnType<typeof useUpdate>>;

/** The update that the environment asks for, if any: the one signed in to, or else the one chosen. */
export function useUpdate() {
  const { workspace, environments, chosenId } = useStore(useSession().state);
  const joined = useSyncExternalStore(
    workspace?.account.subscribe ?? NO_CHANGES,
    () => workspace?.account.getState().environment,
  );
  const environment = joined ?? environments?.find(({ id }) => id === chosenId || environments.length === 1);
  const installed = Constants.expoConfig?.version;
  const need = environment && updateNeed(installed, environment);
  if (!environment || !need) return null;
  return {
    required: need === 'required',
    installed,
    environment,
    openStore: () => Linking.openURL(storeLink(environment, Platform.OS, Constants.expoConfig?.android?.package)),
  };
}
