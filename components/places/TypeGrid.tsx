import { chunk, sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { knownIcon } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { ListState } from '@/components/ui/ListState';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { KIND_LOOKS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import { useMirror } from '@/hooks/use-mirror';
import { usePalette } from '@/hooks/use-palette';
import { useRecords } from '@/hooks/use-records';

const { icon: ANY_INCIDENT, tone } = KIND_LOOKS.incidents;
const NO_TYPES = {
  icon: ANY_INCIDENT,
  tone,
  title: 'No incident types yet',
  message: 'Ask support, from the Dashboard, to add your team’s list.',
};

export function TypeGrid({ value, onPick }: { value?: string; onPick(typeId: string): void }) {
  const palette = usePalette();
  const types = sortBy(useRecords('incidentTypes'), ['label']);
  const source = useMirror('incidentTypes');
  if (types.length === 0) return <ListState source={source} empty={NO_TYPES} />;
  return (
    <Stack>
      {chunk(types, 2).map((pair) => (
        <Inline key={pair[0]?.id} gap="medium" style={{ alignItems: 'stretch' }}>
          {pair.map(({ id, label, icon }) => (
            <View key={id} style={styles.cell}>
              <Touchable
                aria-label={id === value ? `${label}, chosen` : label}
                onPress={() => onPick(id)}
                style={[
                  styles.card,
                  { backgroundColor: palette.card, borderColor: palette[id === value ? tone : 'line'] },
                ]}
              >
                <IconSquare icon={id === value ? 'check' : knownIcon(icon, ANY_INCIDENT)} tone={tone} size={56} />
                <Text variant="strong" centred>
                  {label}
                </Text>
              </Touchable>
            </View>
          ))}
          {pair.length === 1 && <View style={styles.cell} />}
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.medium,
    paddingVertical: SPACE.gutter,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
