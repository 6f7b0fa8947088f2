import { HazardComposer } from '@/components/hazards/HazardComposer';
import { ListState } from '@/components/ui/ListState';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useMirror } from '@/hooks/use-mirror';
import { useRecord, useRecords } from '@/hooks/use-records';

const NO_PROVIDERS = {
  icon: 'email-off-outline',
  tone: 'muted',
  title: 'No providers are set up',
  message: 'Ask support to add the services that should hear about hazards.',
} as const;

export function HazardFormScreen({ route }: ScreenProps<'HazardForm'>) {
  const { encampmentId, incidentId } = route.params ?? {};
  const kind = incidentId ? 'incidents' : 'encampments';
  const place = useRecord(kind, incidentId ?? encampmentId);
  const hasProviders = useRecords('providers').length > 0;
  const source = useMirror('providers');
  if (!place) return <MissingRecord kind={kind} />;
  if (hasProviders) return <HazardComposer place={place} />;
  return (
    <Screen title="Report hazard" subtitle={place.name}>
      <ListState source={source} empty={NO_PROVIDERS} />
    </Screen>
  );
}
