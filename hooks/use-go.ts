import { NavigationContainerRefContext, StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useContext } from 'react';
import { SCREEN_OF, type Destination } from '@/constants/routes';

/** Typed navigation that also works from a sheet or a toast. */
export function useGo() {
  const navigation = useNavigation();
  const root = useContext(NavigationContainerRefContext);
  const backTo = (...[name, params]: Destination) => navigation.dispatch(StackActions.popTo(name, params));

  function to(...[name, params]: Destination) {
    const current = root?.getCurrentRoute();
    // A double tap opens one screen.
    if (current?.name !== name || !isEqual(current.params, params)) root?.dispatch(StackActions.push(name, params));
  }

  return {
    to,
    /** Opens a record's own screen. */
    toRecord: (kind: keyof typeof SCREEN_OF, id: string) => to(SCREEN_OF[kind], { id }),
    /** Goes on from a form, so that Back does not return to it. */
    replace: (...[name, params]: Destination) => navigation.dispatch(StackActions.replace(name, params)),
    /** Returns to the nearest screen of that name, or opens it in this one's place. This is the way to a tab. */
    backTo,
    back: () => (navigation.canGoBack() ? navigation.goBack() : backTo('Tabs')),
  };
}

/** The action of an empty state that has no other next step. */
export const useWayBack = () => ({ label: 'Go back', variant: 'outlined', onPress: useGo().back }) as const;
