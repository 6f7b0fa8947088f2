import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** With no title nothing is drawn, so an error can be passed straight in. */
  title: string | null | undefined;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
}

/** A message that stays in the page: an error, a warning or a piece of advice. It is opaque, so it reads over a map. */
export function Notice({ title, detail, tone = 'bad', icon, onPress }: Props) {
  const palette = usePalette();
  if (!title) return null;
  const style = [styles.notice, { backgroundColor: tint(palette[tone]) }];
  const content = (
    <>
      <Icon name={icon ?? (tone === 'bad' ? 'alert-circle-outline' : 'information-outline')} colour={tone} />
      <Stack fill gap="none">
        <Text variant="label" colour={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" colour={tone}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {onPress && <Icon name="chevron-right" colour={tone} />}
    </>
  );
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={{ borderRadius: RADIUS.control, backgroundColor: palette.page }}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
  },
});
