import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { floating, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { TIMINGS } from '@/constants/timings';
import { ToastContext, type Toast } from '@/context/toast';
import { useBottomEdge } from '@/hooks/use-bottom-clearance';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { good: 'check-circle', bad: 'alert-circle', info: 'information' } as const;

interface Lifted {
  /** The height of whatever is docked beneath the screens. */
  lift: number;
}

function ToastBar({
  toast: { message, tone = 'good', action },
  lift,
  onDismiss,
}: Lifted & { toast: Toast; onDismiss(): void }) {
  const palette = usePalette();
  const place = {
    bottom: useBottomEdge() + SIZE.tabBar + SPACE.medium + lift,
    backgroundColor: palette[tone === 'bad' ? 'bad' : 'ink'],
  };
  return (
    <Inline role="status" style={[styles.bar, floating(palette), place]}>
      <Icon name={ICONS[tone]} colour="page" />
      <Text colour="page" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="strong" colour="page" centred style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton icon="close" label="Dismiss" colour="page" onPress={onDismiss} />
    </Inline>
  );
}

export function ToastHost({ lift, children }: Lifted & { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.tone === 'bad' ? TIMINGS.toastWithAction : TIMINGS.toast,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastBar toast={toast} lift={lift} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.large,
    right: SPACE.large,
    gap: 0,
    paddingLeft: SPACE.large,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: 14, paddingHorizontal: 10 },
  action: { paddingHorizontal: SPACE.small, borderRadius: RADIUS.control },
  actionLabel: { textDecorationLine: 'underline' },
});
