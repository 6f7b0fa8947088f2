import { upperFirst } from 'es-toolkit';
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { LogOutButton } from '@/components/account/LogOutButton';
import { Badge } from '@/components/ui/Badge';
import { Inline, Stack } from '@/components/ui/Layout';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { floating, RADIUS, SPACE, tint } from '@/constants/theme';
import { greeting } from '@/domain/inventory/overview';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { SupportButton } from './SupportButton';

export function HeaderCard() {
  const palette = usePalette();
  const format = useFormat();
  const { now, timezone } = useNow();
  const { user, environment } = useAccount();
  return (
    <Stack gap="small" style={[styles.card, floating(palette), { backgroundColor: palette.header }]}>
      <Inline>
        <Stack fill gap="hair">
          <Text variant="badge" colour="onHeader" style={styles.overline}>
            {environment.name} · {format.fullDate(format.today)}
          </Text>
          <Text role="heading" variant="page" colour="onHeader" numberOfLines={3}>
            {greeting(now, timezone)}, {user.displayName.split(' ')[0]}
          </Text>
        </Stack>
        <Mark size={52} />
      </Inline>
      <Inline wrap>
        <Badge tone="onHeader" label={upperFirst(user.role)} />
        <Text variant="secondary" colour="onHeader">
          {user.displayName} · Version {Constants.expoConfig?.version}
        </Text>
      </Inline>
      <Inline wrap gap="none" style={[styles.strip, { backgroundColor: tint(palette.scrim, 0.25) }]}>
        <SupportButton />
        <LogOutButton />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.header, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.large },
  strip: {
    justifyContent: 'space-between',
    marginTop: SPACE.hair,
    marginHorizontal: -SPACE.gutter,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  overline: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
