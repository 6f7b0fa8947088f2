import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Labelled } from '@/components/ui/Labelled';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { KIND_LOOKS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import { coordinates, dotted } from '@/domain/format';
import { metresBetween } from '@/domain/map/geo';
import { handPlaced, hasLowAccuracy, NOTABLY_FAR_METRES, sightingOf } from '@/domain/places/placed';
import { precision } from '@/domain/places/words';
import type { Position, Sighting } from '@/domain/records/fields';
import { useSelfFill } from '@/hooks/places/use-self-fill';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { LocationOff } from './LocationOff';
import { MapCanvas, type MapCamera } from './MapCanvas';
import { TypedPosition } from './TypedPosition';

interface Props {
  label: string;
  value: Sighting | null;
  onChange(value: Sighting): void;
  error?: string;
  /** How the pin is drawn. */
  kind?: keyof typeof KIND_LOOKS;
  /** For a place that the user is probably not standing at: it stays empty until they place it. */
  byHand?: boolean;
  aside?: string;
}

export function PositionPicker({ value, onChange, kind = 'clients', byHand, ...labels }: Props) {
  const palette = usePalette();
  const format = useFormat();
  const { defaultCenter } = useAccount().environment;
  const { status, here, retry } = usePosition();
  const camera = useRef<MapCamera>(null);
  const [typing, setTyping] = useState(false);
  const place = (position: Position) => onChange(handPlaced(position));
  function jumpTo(sighting: Sighting) {
    onChange(sighting);
    camera.current?.moveTo(sighting);
  }
  useSelfFill(byHand ? null : here, value, jumpTo);

  const { icon, tone } = KIND_LOOKS[kind];
  const away = value && here ? metresBetween(here, value) : 0;
  const frame = { backgroundColor: palette.card, borderColor: palette[labels.error ? 'bad' : 'muted'] };
  return (
    <Stack gap="small">
      <Labelled {...labels} hint={value ? 'Tap the map, or hold the pin and drag it.' : undefined}>
        <View style={[styles.frame, frame]}>
          <View style={styles.map}>
            <MapCanvas
              ref={camera}
              label={`${labels.label}: map`}
              centre={value ?? (byHand ? null : here) ?? defaultCenter}
              here={here}
              markers={
                value ? [{ id: 'pin', label: 'Pin', position: value, icon, tone, chosen: true, onDrop: place }] : []
              }
              onPress={place}
            />
          </View>
          <Inline gap="none" style={styles.caption}>
            <Stack fill gap="none" aria-live="polite">
              <Text variant="strong">
                {value ? coordinates(value) : !byHand && status === 'asking' ? 'Finding your position…' : 'No pin yet'}
              </Text>
              <Text variant="secondary">
                {value
                  ? dotted(
                      precision(value.accuracy, format),
                      away > NOTABLY_FAR_METRES && `${format.distance(away)} from you`,
                    )
                  : 'Tap the map to place it'}
              </Text>
            </Stack>
            <IconButton
              icon="keyboard-outline"
              label="Type coordinates"
              colour="primary"
              aria-expanded={typing}
              onPress={() => setTyping(!typing)}
            />
            {here && (
              <IconButton
                icon="crosshairs-gps"
                label="Use my position"
                colour="primary"
                onPress={() => jumpTo(sightingOf(here))}
              />
            )}
          </Inline>
        </View>
      </Labelled>
      {typing && <TypedPosition onChange={(position) => jumpTo(handPlaced(position))} />}
      {value && hasLowAccuracy(value) && (
        <Notice
          tone="waiting"
          icon="crosshairs-question"
          title="Low accuracy"
          detail="Check the pin, and move it to the right spot."
        />
      )}
      {!byHand && !value && status === 'off' && <LocationOff onPress={retry} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  map: { height: 180 },
  caption: { paddingLeft: 14, paddingRight: SPACE.hair, paddingVertical: 6 },
});
