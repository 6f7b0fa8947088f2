import { memoize } from 'es-toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A style that depends on one of a few values, such as a palette colour, and is registered once for each.
 * A browser must translate an inline style again for every element that has it.
 */
export const styleFor = <Key, Style extends TextStyle>(build: (key: Key) => Style) =>
  memoize((key: Key) => StyleSheet.create({ style: build(key) }).style);

export const inkOf = styleFor((color: string) => ({ color }));
export const fillOf = styleFor((backgroundColor: string) => ({ backgroundColor }));
export const edgeOf = styleFor((borderColor: string) => ({ borderColor }));
