import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { IconSquare } from './IconSquare';
import { Stack } from './Layout';
import { useGuardOnClose } from './TapGuard';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Without it, nothing but the dialog's own buttons can close it. */
  onDismiss?(): void;
  /** Buttons, the main one first. */
  children: ReactNode;
}

/** A question that must be answered. It shows for as long as it is mounted. */
export function Dialog({ title, message, icon, tone, onDismiss, children }: Props) {
  const backgroundColor = usePalette().card;
  useGuardOnClose();
  return (
    <Portal>
      <PaperDialog
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        style={{ backgroundColor, borderRadius: RADIUS.sheet, maxHeight: '90%' }}
      >
        <ScrollView contentContainerStyle={{ padding: SPACE.gutter, paddingTop: 0 }}>
          <Stack role="alertdialog" aria-modal aria-label={title}>
            {icon && <IconSquare icon={icon} tone={tone} size={52} />}
            <Text role="heading" variant="sheet">
              {title}
            </Text>
            {message ? <Text colour="muted">{message}</Text> : null}
            <Stack gap="small" style={{ marginTop: SPACE.hair }}>
              {children}
            </Stack>
          </Stack>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}
