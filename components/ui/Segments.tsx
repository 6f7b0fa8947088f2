import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { lightHaptic } from '@/services/haptics';
import type { Option } from './Choices';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// More than this many fit a phone only in smaller type.
const ROOMY = 4;

/** Tabs within a screen. They scroll sideways when they do not fit, and keep the open one in the middle. */
export function Segments<T extends string>({
  options,
  value,
  onChange,
}: {
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}) {
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [places, setPlaces] = useState<Partial<Record<T, LayoutRectangle>>>({});
  const [offset, setOffset] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const beyond = { left: offset, right: contentWidth - width - offset };
  const crowded = options.length > ROOMY;
  const open = places[value];
  useEffect(() => {
    if (open) scroller.current?.scrollTo({ x: Math.max(0, open.x + (open.width - width) / 2), animated: false });
  }, [open, width, contentWidth]);

  return (
    <View
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.line }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(wide) => setContentWidth(wide)}
        contentContainerStyle={styles.row}
      >
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onLayout={({ nativeEvent: { layout } }) => setPlaces((known) => ({ ...known, [option.value]: layout }))}
            onPress={() => {
              lightHaptic();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View
              style={[
                styles.pill,
                crowded && {
                  paddingHorizontal: option.value === value ? SPACE.small : 3,
                  paddingVertical: SPACE.medium,
                },
                option.value === value && { backgroundColor: palette.primary },
              ]}
            >
              <Text
                variant={crowded ? 'badge' : 'label'}
                centred
                colour={option.value === value ? 'onPrimary' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      {(['left', 'right'] as const).map(
        (side) =>
          beyond[side] > SPACE.small && (
            <View key={side} style={[styles.more, { [side]: 0, backgroundColor: palette.card }]}>
              <Icon name={`chevron-${side}`} size={16} colour="muted" />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.round, borderWidth: 1, overflow: 'hidden' },
  row: { flexGrow: 1, paddingHorizontal: SPACE.hair },
  more: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
  target: { flexGrow: 1, borderRadius: RADIUS.round },
  pill: { borderRadius: RADIUS.round, paddingHorizontal: 10, paddingVertical: 11 },
});
