import { orderBy } from 'es-toolkit';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { ShortList } from '@/components/ui/ShortList';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';

interface Props {
  clientId?: string;
  encampmentId?: string;
  /** How many to show before more are asked for. */
  first?: number;
}

/** The incidents linked to a client or a camp, newest first. With none, it draws nothing. */
export function LinkedIncidents({ clientId, encampmentId, first = 3 }: Props) {
  const go = useGo();
  const linked = useRecords('incidents').filter((incident) =>
    clientId ? incident.clientIds.includes(clientId) : incident.encampmentId === encampmentId,
  );
  if (linked.length === 0) return null;
  return (
    <Stack>
      <Section title="Linked incidents" aside={linked.length} />
      <ShortList
        items={orderBy(linked, ['createdAt'], ['desc'])}
        first={first}
        renderItem={({ id }) => (
          <PlaceRow key={id} kind="incidents" id={id} onPress={() => go.toRecord('incidents', id)} />
        )}
      />
    </Stack>
  );
}
