import { Deliveries } from '@/components/hazards/Deliveries';
import { NoticeCard } from '@/components/hazards/NoticeCard';
import { QueuedHazard } from '@/components/hazards/QueuedHazard';
import { PhotoCarousel } from '@/components/media/PhotoCarousel';
import { ListState } from '@/components/ui/ListState';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { KIND_LOOKS } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { byId } from '@/domain/sync/queries';
import { usePhotos } from '@/hooks/media/use-photos';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { useRecord, useStaffName } from '@/hooks/use-records';

const { label, icon } = KIND_LOOKS.hazardReports;

export function HazardScreen({ route: { params } }: ScreenProps<'Hazard'>) {
  const go = useGo();
  const format = useFormat();
  const source = useQuery(byId('hazardReports', params.id));
  const [report] = source.records;
  const album = usePhotos(params.id);
  const reporter = useStaffName(report?.createdBy);
  const kind = report?.incidentId ? 'incidents' : 'encampments';
  const place = useRecord(kind, report?.incidentId ?? report?.encampmentId);

  if (!report) {
    return (
      <Screen title={label}>
        <ListState source={source} empty={{ icon, tone: 'muted', title: 'This report is no longer on record' }} />
      </Screen>
    );
  }
  return (
    <Screen title={report.type} subtitle={`Reported by ${reporter} · ${format.ago(report.createdAt)}`}>
      {report.sync && <QueuedHazard report={report} />}
      <Deliveries report={report} />
      <Section title="Message" />
      <NoticeCard hazard={report}>{album.photos.length > 0 && <PhotoCarousel album={album} />}</NoticeCard>
      {place && (
        <>
          <Section title="Reported from" />
          <Rows>
            <Row
              icon={KIND_LOOKS[kind].icon}
              tone={KIND_LOOKS[kind].tone}
              title={place.name}
              detail="Only your team sees this"
              onPress={() => go.toRecord(kind, place.id)}
            />
          </Rows>
        </>
      )}
    </Screen>
  );
}
