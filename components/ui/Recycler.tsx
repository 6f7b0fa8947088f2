import { FlashList, type FlashListProps } from '@shopify/flash-list';

// By default FlashList holds its place when a row is added on top, which would hide what was just saved.
export const Recycler = <T,>(props: FlashListProps<T>) => (
  <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />
);
