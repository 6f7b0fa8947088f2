import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { TIMINGS } from '@/constants/timings';

const useGuarding = create(() => false);

/** For something that a tap closes: the second half of a double tap must not land on what was beneath it. */
export const useGuardOnClose = () => useEffect(() => () => useGuarding.setState(true), []);

export function TapGuard() {
  const guarding = useGuarding();
  useEffect(() => {
    if (!guarding) return;
    const timer = setTimeout(() => useGuarding.setState(false), TIMINGS.doubleTap);
    return () => clearTimeout(timer);
  }, [guarding]);
  return guarding && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}
