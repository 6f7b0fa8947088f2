import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInForm } from '@/components/account/SignInForm';
import { Stack } from '@/components/ui/Layout';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useBottomEdge } from '@/hooks/use-bottom-clearance';
import { usePalette } from '@/hooks/use-palette';

/** Below this height the full brand would push Sign in off the screen. */
const TALL = 700;

export function SignInScreen() {
  const { header, page } = usePalette();
  const tall = useWindowDimensions().height >= TALL;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: header, paddingTop: useSafeAreaInsets().top }}
    >
      <StatusBar style="light" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        <Stack gap="hair" style={styles.brand}>
          {tall && <Mark size={88} />}
          <Text variant="brand" colour="onHeader" style={{ marginTop: SPACE.small }}>
            Roofward
          </Text>
          <Text colour="onHeader" centred>
            From the street to a bed, tonight
          </Text>
        </Stack>
        <Stack style={[styles.form, { backgroundColor: page, paddingBottom: useBottomEdge() + SPACE.small }]}>
          <Text role="heading" variant="page">
            Sign in
          </Text>
          <SignInForm />
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  form: { padding: 24, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
