import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { TabRoutes } from '@/constants/routes';
import { PIN_KINDS, type PinKey } from '@/domain/map/pin-tree';
import { usePlace } from './use-place';

/** The chosen pin lives in the tab's params, so a tap and another screen choose it in the same way. */
export function useChosenPlace() {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Map'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const kind = PIN_KINDS.find((known) => known === params?.kind);
  return {
    chosen: usePlace(kind ?? 'clients', kind && params?.id),
    /** A new object for each choice, also of the same place again. */
    choice: params,
    choose: (key?: PinKey) => navigation.setParams({ kind: key?.kind, id: key?.id }),
  };
}
