import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '@/constants/theme';

const STEP = 2.5;
const MOST = 6;

/** Keeps an enlarged picture over the whole of its frame. */
function held(offset: number, side: number, scale: number) {
  'worklet';
  const room = (side * Math.max(0, scale - 1)) / 2;
  return Math.min(room, Math.max(-room, offset));
}

interface Props {
  zoomed: boolean;
  onZoom(zoomed: boolean): void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, then drag. `zoomed` lets a button do the same for a gloved hand. */
export function Zoomable({ zoomed, onZoom, children }: Props) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  useEffect(() => {
    if (!zoomed || scale.get() <= 1) scale.set(withSpring(zoomed ? STEP : 1, SPRING));
  }, [zoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = Math.min(MOST, Math.max(1, scale.get() * scaleChange));
      const grown = next / scale.get();
      const [x, y] = [focalX - frame.get().width / 2, focalY - frame.get().height / 2];
      offset.set({ x: x + (offset.get().x - x) * grown, y: y + (offset.get().y - y) * grown });
      scale.set(next);
    })
    .onEnd(() => scheduleOnRN(onZoom, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      const { width, height } = frame.get();
      const { x, y } = offset.get();
      offset.set({ x: held(x + changeX, width, scale.get()), y: held(y + changeY, height, scale.get()) });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const { width, height } = frame.get();
      if (!zoomed) offset.set({ x: (width / 2 - x) * (STEP - 1), y: (height / 2 - y) * (STEP - 1) });
      scheduleOnRN(onZoom, !zoomed);
    });

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: held(offset.get().x, frame.get().width, scale.get()) },
      { translateY: held(offset.get().y, frame.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
        style={{ flex: 1, overflow: 'hidden' }}
      >
        <Animated.View style={[{ flex: 1 }, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
