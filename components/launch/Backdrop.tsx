import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@/components/ui/Layout';
import { Mark } from '@/components/ui/Mark';
import { RADIUS, SPACE } from '@/constants/theme';
import { useBottomEdge } from '@/hooks/use-bottom-clearance';
import { usePalette } from '@/hooks/use-palette';

/** Stands in for the whole app: bare behind a dialog, or with the mark above a panel. */
export function Backdrop({ children }: { children?: ReactNode }) {
  const { header, page } = usePalette();
  const paddingBottom = useBottomEdge() + SPACE.small;
  return (
    <View style={{ flex: 1, backgroundColor: header, paddingTop: useSafeAreaInsets().top }}>
      <StatusBar style="light" />
      {children ? (
        <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
          <View style={styles.mark}>
            <Mark size={88} />
          </View>
          <Stack style={[styles.panel, { backgroundColor: page, paddingBottom }]}>{children}</Stack>
        </ScrollView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { margin: 'auto', padding: SPACE.gutter },
  panel: { padding: 24, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
