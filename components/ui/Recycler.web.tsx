import { FlatList, type FlatListProps } from 'react-native';

// In a browser FlashList draws every row once another screen covers it.
export const Recycler = <T,>(props: FlatListProps<T>) => (
  <FlatList tabIndex={0} windowSize={5} initialNumToRender={6} {...props} />
);
