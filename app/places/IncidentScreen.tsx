import { PlaceDetail } from '@/components/detail/PlaceDetail';
import { HazardReports } from '@/components/hazards/HazardReports';
import { iconOf } from '@/components/map/place-markers';
import { IncidentLinks } from '@/components/places/IncidentLinks';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Row } from '@/components/ui/Row';
import type { ScreenProps } from '@/constants/routes';
import { dotted } from '@/domain/format';
import { usePlace } from '@/hooks/places/use-place';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecord, useStaffName } from '@/hooks/use-records';

export function IncidentScreen({ route: { params } }: ScreenProps<'Incident'>) {
  const go = useGo();
  const format = useFormat();
  const incident = useRecord('incidents', params.id);
  const place = usePlace('incidents', params.id);
  const author = useStaffName(incident?.createdBy);
  if (!incident || !place) return <MissingRecord kind="incidents" />;
  return (
    <PlaceDetail
      record={incident}
      fact={
        <Row
          icon={iconOf(place)}
          tone={place.tone}
          title={place.label}
          detail={dotted(author, format.moment(incident.createdAt))}
        />
      }
      buttons={[
        { label: 'Chat', icon: 'chat-outline', onPress: () => go.to('Chat', { channel: incident.chatChannel }) },
        {
          label: 'Report hazard',
          icon: 'alert-outline',
          onPress: () => go.to('HazardForm', { incidentId: incident.id }),
        },
      ]}
    >
      <IncidentLinks incident={incident} />
      <HazardReports incidentId={incident.id} />
    </PlaceDetail>
  );
}
