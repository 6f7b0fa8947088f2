import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

// By default FlashList holds its place when a row is added on top, which would hide what was just saved.
export const Recycler = <T,>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }) => (
  <FlashList keyboardDismissMode="on-drag" maintainVisibleContentPosition={{ disabled: true }} {...props} />
);
