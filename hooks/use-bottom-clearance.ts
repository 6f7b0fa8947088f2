import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';

/** The gap that keeps things off the home bar. */
export const useBottomEdge = () => Math.max(useSafeAreaInsets().bottom, SPACE.large);

/** The room to leave under content, so that neither the home bar nor the tab bar hides it. */
export function useBottomClearance() {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomEdge() + (inTabs ? SIZE.tabBar + SPACE.medium : 0);
}
