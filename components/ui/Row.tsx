import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SIZE, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Stack } from './Layout';
import { fillOf } from './style-for';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon square's place. */
  leading?: ReactNode;
  stripe?: Tone;
  /** A badge or a figure. A row that opens something shows a chevron otherwise. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers. */
  action?: ReactNode;
  onPress?(): void;
  /** More lines beneath the detail. */
  children?: ReactNode;
}

export function Row({ title, detail, icon, tone, leading, stripe, trailing, action, onPress, children }: RowProps) {
  const palette = usePalette();
  const content = (
    <>
      {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
      <Stack fill style={styles.lines}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
        {children}
      </Stack>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && !action && <Icon name="chevron-right" colour="muted" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
      {stripe && <View style={[styles.stripe, fillOf(palette[stripe])]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    padding: SPACE.medium,
    paddingLeft: SPACE.large,
  },
  lines: { gap: 2 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end', gap: SPACE.hair },
  action: { paddingRight: SPACE.small, maxWidth: '45%' },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: SIZE.stripe },
});
