import { View } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Notice } from '@/components/ui/Notice';
import { floating, RADIUS } from '@/constants/theme';
import { usePinSource } from '@/hooks/places/use-pin-source';
import { usePalette } from '@/hooks/use-palette';
import { usePosition } from '@/hooks/use-position';
import { useRecords } from '@/hooks/use-records';
import { LocationOff } from './LocationOff';

/** Why the map may be missing something. */
export function MapNotices() {
  const palette = usePalette();
  const location = usePosition();
  const { status, retry } = usePinSource();
  const sites = useRecords('encampments').length + useRecords('incidents').length;
  return (
    <View style={[{ gap: 2, borderRadius: RADIUS.control, backgroundColor: palette.card }, floating(palette)]}>
      <SyncBanner />
      {location.status === 'off' && <LocationOff onPress={location.retry} />}
      {status === 'failed' && <Notice title="Some pins did not load" detail="Tap to retry." onPress={retry} />}
      {status === 'loading' && sites === 0 && (
        <Notice tone="muted" icon="cloud-download-outline" title="Loading pins…" />
      )}
      {status === 'live' && sites === 0 && (
        <Notice
          tone="primary"
          icon="gesture-tap"
          title="Tap the map to add an encampment"
          detail="Use + to report an incident."
        />
      )}
    </View>
  );
}
