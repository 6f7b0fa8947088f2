import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TURN_ICONS } from '@/constants/directions';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { NO_ROUTE } from '@/domain/directions/route';
import type { Journey } from '@/hooks/directions/use-journey';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { lightHaptic } from '@/services/haptics';
import { Compass } from './Compass';

const DIAL = 68;

function footnoteOf({ stage, guidance }: Journey): { icon: IconName; text: string } | undefined {
  const then = guidance?.cues[1];
  switch (stage) {
    case 'following':
    case 'arrived':
      return then && { icon: TURN_ICONS[then.turn], text: `Then: ${then.instruction}` };
    case 'finding':
      return { icon: 'map-search-outline', text: 'Finding a street route…' };
    case 'rerouting':
      return { icon: 'map-search-outline', text: 'Off the route. Finding a new one…' };
    case 'locating':
      return { icon: 'information-outline', text: 'It is quicker under open sky.' };
    case 'location-off':
      return { icon: 'information-outline', text: 'Directions start from where you are.' };
    default:
      return { icon: 'map-marker-distance', text: `Straight line only. ${NO_ROUTE[stage]}.` };
  }
}

/** The next thing to do, large enough to read at arm's length. */
export function CueCard({ journey }: { journey: Journey }) {
  const { header, onHeader, scrim } = usePalette();
  const format = useFormat();
  const cue = journey.guidance?.cues[0];
  const off = journey.stage === 'location-off';
  const instruction = cue?.instruction ?? (off ? 'Location is off' : 'Finding your position…');
  const icon = cue ? TURN_ICONS[cue.turn] : off ? 'crosshairs-off' : 'crosshairs-question';
  const distance = cue && journey.stage !== 'arrived' && (cue.metres < 10 ? 'Now' : format.distance(cue.metres));
  const footnote = footnoteOf(journey);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(instruction);
    lightHaptic();
  }, [instruction]);

  return (
    <View style={[styles.card, { backgroundColor: header }]}>
      <Inline gap="large" style={styles.main}>
        {cue?.turn === 'head' ? (
          <Compass bearing={cue.bearing} size={DIAL} />
        ) : (
          <View style={[styles.dial, { backgroundColor: tint(onHeader, 0.14) }]}>
            <Icon name={icon} size={42} colour="lamp" />
          </View>
        )}
        <Stack fill gap="none">
          {distance ? (
            <Text variant="brand" colour="onHeader">
              {distance}
            </Text>
          ) : null}
          <Text role="heading" variant={distance ? 'section' : 'page'} colour="onHeader">
            {instruction}
          </Text>
        </Stack>
      </Inline>
      {footnote && (
        <Inline aria-live="polite" style={[styles.footnote, { backgroundColor: tint(scrim, 0.25) }]}>
          <Icon name={footnote.icon} size={18} colour="onHeader" />
          <Text variant="label" colour="onHeader">
            {footnote.text}
          </Text>
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.header, overflow: 'hidden' },
  main: { padding: SPACE.large },
  dial: { width: DIAL, height: DIAL, borderRadius: RADIUS.header, alignItems: 'center', justifyContent: 'center' },
  footnote: { paddingHorizontal: SPACE.large, paddingVertical: 10 },
});
