import { LinkedIncidents } from '@/components/detail/LinkedIncidents';
import { PlaceDetail } from '@/components/detail/PlaceDetail';
import { HazardReports } from '@/components/hazards/HazardReports';
import { CampStatus } from '@/components/places/CampStatus';
import { MissingRecord } from '@/components/ui/MissingRecord';
import type { ScreenProps } from '@/constants/routes';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';

export function EncampmentScreen({ route }: ScreenProps<'Encampment'>) {
  const go = useGo();
  const format = useFormat();
  const camp = useRecord('encampments', route.params.id);
  if (!camp) return <MissingRecord kind="encampments" />;
  return (
    <PlaceDetail
      record={camp}
      when={`added ${format.date(format.dateOf(camp.createdAt))}`}
      buttons={[
        {
          label: 'Report hazard',
          icon: 'alert-outline',
          onPress: () => go.to('HazardForm', { encampmentId: camp.id }),
        },
      ]}
    >
      <LinkedIncidents encampmentId={camp.id} />
      <HazardReports encampmentId={camp.id} />
      <CampStatus camp={camp} />
    </PlaceDetail>
  );
}
