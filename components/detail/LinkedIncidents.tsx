import { orderBy } from 'es-toolkit';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { knownIcon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { KIND_LOOKS } from '@/constants/icons';
import { dotted } from '@/domain/place-words';
import type { Incident } from '@/domain/records/places';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecord, useRecords } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';
import { ShortList } from './ShortList';

function LinkedIncident({ incident }: { incident: Local<Incident> }) {
  const go = useGo();
  const type = useRecord('incidentTypes', incident.typeId);
  return (
    <Row
      title={incident.name}
      detail={dotted(useFormat().moment(incident.createdAt), type?.label !== incident.name && type?.label)}
      icon={knownIcon(type?.icon, KIND_LOOKS.incidents.icon)}
      tone="incident"
      stripe="incident"
      trailing={incident.sync && <SyncBadge sync={incident.sync} />}
      onPress={() => go.toRecord('incidents', incident.id)}
    />
  );
}

/** The incidents linked to a client or a camp, newest first. With none, it draws nothing. */
export function LinkedIncidents({ clientId, encampmentId }: { clientId?: string; encampmentId?: string }) {
  const linked = useRecords('incidents').filter((incident) =>
    clientId ? incident.clientIds.includes(clientId) : incident.encampmentId === encampmentId,
  );
  if (linked.length === 0) return null;
  return (
    <Stack>
      <Section title="Linked incidents" aside={linked.length} />
      <ShortList
        items={orderBy(linked, ['createdAt'], ['desc'])}
        first={3}
        renderItem={(incident) => <LinkedIncident key={incident.id} incident={incident} />}
      />
    </Stack>
  );
}
