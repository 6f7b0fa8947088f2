import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { Capsule } from '@/components/ui/Capsule';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import type { TabRoutes } from '@/constants/routes';
import { RADIUS, SIZE, SPACE, SPRING } from '@/constants/theme';
import { useBottomEdge } from '@/hooks/use-bottom-clearance';
import { usePalette } from '@/hooks/use-palette';
import { lightHaptic } from '@/services/haptics';

const INSET = 6;
// Below this width of a tab, "My Activities" needs a smaller size to fit.
const ROOMY = 80;

const TABS: Record<keyof TabRoutes, { label: string; icon: IconName }> = {
  Map: { label: 'Map', icon: 'map' },
  Clients: { label: 'Clients', icon: 'account-group' },
  Activities: { label: 'My Activities', icon: 'history' },
  Dashboard: { label: 'Dashboard', icon: 'view-dashboard' },
};

export function FloatingTabs({ state: { index, routes }, descriptors, navigation }: BottomTabBarProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const place = useDerivedValue(() => withSpring(index, SPRING));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: place.get() * width }] }));

  function open({ key, name }: (typeof routes)[number]) {
    lightHaptic();
    if (!navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true }).defaultPrevented)
      navigation.navigate(name);
  }

  return (
    <Capsule
      role="tablist"
      style={[styles.bar, { bottom: useBottomEdge() }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth((layout.width - 2 * INSET) / routes.length)
      }
    >
      <Animated.View style={[styles.pill, { width, backgroundColor: palette.primary }, sliding]} />
      {routes.map((route) => {
        const { label, icon } = TABS[route.name as keyof TabRoutes];
        const count = descriptors[route.key]?.options.tabBarBadge;
        const colour = route === routes[index] ? 'onPrimary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={count ? `${label}, ${count} waiting` : label}
            aria-selected={route === routes[index]}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} colour={colour} />
            <Text
              variant="badge"
              colour={colour}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={width < ROOMY && styles.tight}
            >
              {label}
            </Text>
            {count ? (
              <View style={[styles.count, { backgroundColor: palette.lamp }]}>
                <Text variant="badge" colour="onLamp" centred maxFontSizeMultiplier={1}>
                  {count}
                </Text>
              </View>
            ) : null}
          </Touchable>
        );
      })}
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: SPACE.medium, right: SPACE.medium, height: SIZE.tabBar, padding: INSET },
  pill: { position: 'absolute', top: INSET, bottom: INSET, left: INSET, borderRadius: RADIUS.round },
  tab: { flex: 1, alignItems: 'center', borderRadius: RADIUS.header },
  tight: { fontSize: 10 },
  count: {
    position: 'absolute',
    top: 2,
    left: '56%',
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
  },
});
