import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, StyleSheet } from 'react-native';
import { CueCard } from '@/components/directions/CueCard';
import { RouteMap } from '@/components/directions/RouteMap';
import { TripSummary } from '@/components/directions/TripSummary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { KIND_LOOKS } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { SPACE } from '@/constants/theme';
import { useDestination, type Destination } from '@/hooks/directions/use-destination';
import { useJourney } from '@/hooks/directions/use-journey';
import { useWayBack } from '@/hooks/use-go';

function Directions({ destination }: { destination: Destination }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const journey = useJourney(destination.position);
  const footer =
    journey.stage === 'location-off' ? (
      <Button icon="crosshairs-gps" label="Turn on location" onPress={journey.retry} />
    ) : (
      <TripSummary journey={journey} destination={destination} />
    );
  return (
    <Screen title={destination.name} subtitle={destination.detail} scrolls={false} footer={footer}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <CueCard journey={journey} />
        <RouteMap journey={journey} destination={destination} />
      </ScrollView>
    </Screen>
  );
}

function Nowhere({ name, reason }: { name: string; reason: string }) {
  const action = useWayBack();
  return (
    <Screen title={name}>
      <EmptyState icon="map-marker-off" tone="muted" title="No position on record" message={reason} action={action} />
    </Screen>
  );
}

function ToRecord({ route: { params } }: ScreenProps<'Directions'>) {
  const destination = useDestination(params);
  if (!destination) return <MissingRecord kind={params.kind} />;
  return 'position' in destination ? <Directions destination={destination} /> : <Nowhere {...destination} />;
}

export const DirectionsScreen = (props: ScreenProps<'Directions'>) =>
  Object.hasOwn(KIND_LOOKS, props.route.params.kind) ? (
    <ToRecord {...props} />
  ) : (
    <Nowhere name="Directions" reason="That link does not lead to a place." />
  );

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.medium, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.medium },
});
