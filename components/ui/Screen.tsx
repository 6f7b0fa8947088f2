import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SIZE, SPACE } from '@/constants/theme';
import type { Query } from '@/domain/sync/queries';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { useGo } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  subtitle?: string;
  /** One of the four tabs: a larger title, and no way back. */
  tab?: boolean;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a List does. It then gets no gutter. */
  scrolls?: boolean;
  /** The query whose results the screen lists. The offline banner shows this query's sync time. */
  query?: Query;
  children: ReactNode;
}

export function Screen({ title, subtitle, tab, actions, footer, scrolls = true, query, children }: Props) {
  const go = useGo();
  const palette = usePalette();
  const clearance = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.page }}>
      <Stack gap="small" style={[styles.top, { paddingTop: useSafeAreaInsets().top + SPACE.medium }]}>
        {(!tab || title !== undefined) && (
          <Inline gap="hair" style={styles.bar}>
            {!tab && <IconButton icon="arrow-left" label="Back" onPress={go.back} style={styles.back} />}
            <Stack fill gap="none">
              {title ? (
                <Text role="heading" variant={tab ? 'page' : 'sheet'} numberOfLines={2}>
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text variant="secondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            {actions}
          </Inline>
        )}
        <SyncBanner query={query} />
      </Stack>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACE.large + (footer ? 0 : clearance) }]}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack fill gap="none">
          {children}
        </Stack>
      )}
      {footer ? (
        <Stack gap="small" style={[styles.footer, { paddingBottom: clearance, borderColor: palette.line }]}>
          {footer}
        </Stack>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.small },
  bar: { minHeight: SIZE.touch },
  back: { marginLeft: -SPACE.medium },
  content: { gap: SPACE.medium, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.hair },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.medium, borderTopWidth: 1 },
});
