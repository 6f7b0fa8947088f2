import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KindFilter } from '@/components/map/KindFilter';
import { MapButtons } from '@/components/map/MapButtons';
import { MapNotices } from '@/components/map/MapNotices';
import { PreviewCard } from '@/components/map/PreviewCard';
import { RegionMap } from '@/components/map/RegionMap';
import { Stack } from '@/components/ui/Layout';
import { ZOOM } from '@/constants/map';
import { SIZE, SPACE } from '@/constants/theme';
import { PIN_KINDS, type PinKind } from '@/domain/map/pin-tree';
import { useChosenPlace } from '@/hooks/places/use-chosen-place';
import { useMapCamera } from '@/hooks/places/use-map-camera';
import { useAccount } from '@/hooks/use-account';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { usePosition } from '@/hooks/use-position';

// About how far the sheet for a new camp rises above the tab bar.
const CAMP_SHEET_RISE = 320;

function LiveMap({ inFront }: { inFront: boolean }) {
  const top = useSafeAreaInsets().top + SPACE.medium;
  const bottom = useBottomClearance();
  const { defaultCenter } = useAccount().environment;
  const { here } = usePosition();
  const { chosen, choice, choose } = useChosenPlace();
  const [kinds, setKinds] = useState<readonly PinKind[]>(PIN_KINDS);
  const [cardHeight, setCardHeight] = useState<number>();
  const { camera, onPan } = useMapCamera({ here, chosen: chosen?.position, choice, cardHeight });

  function filter(shown: PinKind[]) {
    setKinds(shown);
    if (chosen && !shown.includes(chosen.kind)) choose();
  }

  return (
    <Stack fill>
      <RegionMap
        ref={camera}
        centre={chosen?.position ?? here ?? defaultCenter}
        insets={{ top: top + SIZE.touch, bottom }}
        here={here}
        kinds={kinds}
        chosen={chosen}
        onChoose={choose}
        onSpread={(pins) => camera.current?.spread(pins)}
        onNewCamp={(position) => camera.current?.reveal(position, CAMP_SHEET_RISE)}
        onPan={onPan}
      />
      <Stack gap="small" style={[styles.floating, { top }]}>
        <KindFilter value={kinds} onChange={filter} />
        {inFront && <MapNotices />}
      </Stack>
      <Stack style={[styles.floating, { bottom }]}>
        <MapButtons onRecentre={(on) => camera.current?.moveTo(on, ZOOM.blocks)} />
        {chosen && inFront && (
          <PreviewCard place={chosen} here={here} onHeight={setCardHeight} onClose={() => choose()} />
        )}
      </Stack>
    </Stack>
  );
}

/** A link or a push opens its screen over this one, which then starts no map until it is looked at. */
export function MapScreen() {
  const inFront = useIsFocused();
  const [seen, setSeen] = useState(inFront);
  if (inFront && !seen) setSeen(true);
  return seen && <LiveMap inFront={inFront} />;
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: SPACE.medium, right: SPACE.medium, pointerEvents: 'box-none' },
});
