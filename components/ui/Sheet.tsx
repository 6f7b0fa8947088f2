import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, SPRING, tint } from '@/constants/theme';
import { InSheetContext } from '@/context/in-sheet';
import { useToast } from '@/context/toast';
import { useBackKey } from '@/hooks/use-back-key';
import { useBottomEdge } from '@/hooks/use-bottom-clearance';
import { usePalette } from '@/hooks/use-palette';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { useGuardOnClose } from './TapGuard';
import { Text } from './Text';

// The library's own parts announce themselves as sliders.
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background, { backgroundColor: usePalette().page }]} />
);
const Handle = () => (
  <View style={styles.handle}>
    <View style={[styles.grip, { backgroundColor: tint(usePalette().muted, 0.4) }]} />
  </View>
);

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * Rises over everything for as long as it is mounted, so close it before going to another screen.
 * Props reach its content a render late: keep typed text in a component inside it, or the caret jumps.
 */
export function Sheet({ title, subtitle, onClose, children }: Props) {
  const { scrim } = usePalette();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomEdge() + SPACE.small;
  useBackKey(onClose);
  useGuardOnClose();
  // A toast from the previous action would cover the sheet's fields.
  const setToast = useToast();
  useEffect(() => setToast(null), [setToast]);
  return (
    <Portal>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: tint(scrim, 0.55) }]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={{ ...SPRING, overshootClamping: true }}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={top + SPACE.gutter}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={{ paddingHorizontal: SPACE.gutter, paddingBottom }}
          >
            <Inline>
              <Stack fill gap="none">
                <Text role="heading" variant="sheet">
                  {title}
                </Text>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
              </Stack>
              <IconButton icon="close" label="Close" colour="muted" onPress={onClose} style={styles.close} />
            </Inline>
            <InSheetContext value>{children}</InSheetContext>
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, pointerEvents: 'none' },
  handle: { alignItems: 'center', paddingTop: SPACE.medium, paddingBottom: SPACE.small },
  grip: { width: 40, height: 4, borderRadius: 2 },
  close: { marginRight: -SPACE.medium, alignSelf: 'flex-start' },
});
