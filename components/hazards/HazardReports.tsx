import { orderBy } from 'es-toolkit';
import { Badge } from '@/components/ui/Badge';
import { knownIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShortList } from '@/components/ui/ShortList';
import { KIND_LOOKS } from '@/constants/icons';
import { reachOf, statusOf } from '@/domain/hazards/notice';
import { QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useQuery } from '@/hooks/use-query';
import { useRecords } from '@/hooks/use-records';
import { DELIVERY_LOOKS } from './looks';

/** The hazards reported from a camp or an incident. With none, it draws nothing. */
export function HazardReports({ encampmentId, incidentId = '' }: { encampmentId?: string; incidentId?: string }) {
  const go = useGo();
  const format = useFormat();
  const { now } = useNow();
  const types = useRecords('hazardTypes');
  const { records } = useQuery(
    encampmentId ? QUERIES.hazardsAtCamp(encampmentId) : QUERIES.hazardsAtIncident(incidentId),
  );
  if (records.length === 0) return null;
  return (
    <>
      <Section title="Hazard reports" aside={records.length} />
      <ShortList
        items={orderBy(records, ['createdAt'], ['desc'])}
        renderItem={(report) => {
          const look = DELIVERY_LOOKS[report.sync ?? statusOf(report, +now) ?? 'sending'];
          return (
            <Row
              key={report.id}
              icon={knownIcon(types.find(({ label }) => label === report.type)?.icon, KIND_LOOKS.hazardReports.icon)}
              tone={KIND_LOOKS.hazardReports.tone}
              stripe={look.tone}
              title={report.type}
              detail={`${format.day(format.dateOf(report.createdAt))} · ${reachOf(report)}`}
              trailing={<Badge {...look} />}
              onPress={() => go.to('Hazard', { id: report.id })}
            />
          );
        }}
      />
    </>
  );
}
