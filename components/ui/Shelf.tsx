import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '@/constants/theme';

/** One line that scrolls sideways, out to the screen's edges. */
export const Shelf = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={{ marginHorizontal: -SPACE.gutter, flexGrow: 0 }}
    contentContainerStyle={{ flexGrow: 1, gap: SPACE.small, paddingHorizontal: SPACE.gutter }}
  >
    {children}
  </ScrollView>
);
