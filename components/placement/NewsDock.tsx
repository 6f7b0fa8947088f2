import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Look } from '@/constants/icons';
import { SIZE, SPACE } from '@/constants/theme';
import { useSettled } from '@/hooks/placement/use-settling';
import { useBottomEdge } from '@/hooks/use-bottom-clearance';
import { usePalette } from '@/hooks/use-palette';
import { lightHaptic, successHaptic } from '@/services/haptics';

export interface NewsQueueProps {
  /** The number of notices queued after this one. */
  remainingCount: number;
  onSeen(): unknown;
}

interface Props extends NewsQueueProps, Omit<Look, 'label'> {
  title: string;
  detail: string;
  onOpen?(): void;
}

/** Stays until it is dismissed. It takes its room beneath the screen, so it covers no form and no directions. */
export function NewsDock({ icon, tone, title, detail, remainingCount, onOpen, onSeen }: Props) {
  const palette = usePalette();
  const paint = { backgroundColor: palette.card, borderColor: palette[tone], paddingBottom: useBottomEdge() };
  const spoken = `${title}. ${detail}`;
  useEffect(() => void AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  useEffect(() => (tone === 'good' ? successHaptic() : lightHaptic()), [tone]);
  // A tap meant for what was there before must not dismiss it unread.
  const settling = useSettled(false, true);

  function open() {
    onSeen();
    onOpen?.();
  }

  return (
    <Stack role="region" aria-label="Placement news" aria-live="assertive" style={[styles.dock, paint]}>
      <Inline gap="medium">
        <IconSquare icon={icon} tone={tone} />
        <Stack fill gap="none">
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
          <Text colour="muted" numberOfLines={4}>
            {detail}
          </Text>
        </Stack>
      </Inline>
      <ButtonRow>
        {onOpen && <Button label="View" variant="outlined" disabled={settling} onPress={open} />}
        <Button
          label={remainingCount > 0 ? `Next (${remainingCount} more)` : 'Got it'}
          disabled={settling}
          onPress={onSeen}
        />
      </ButtonRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.medium, borderTopWidth: SIZE.stripe },
});
