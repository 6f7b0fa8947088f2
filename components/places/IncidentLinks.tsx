import { useState, type ReactNode } from 'react';
import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import type { Incident, IncidentLink } from '@/domain/records/places';
import { useIncidentLinks } from '@/hooks/places/use-incident-links';
import { useGo } from '@/hooks/use-go';
import { CampPickerSheet } from './CampPickerSheet';
import { PlaceRow } from './PlaceRow';

interface Props {
  incidentId: string;
  kind: IncidentLink['targetKind'];
  ids: string[];
  words: { title: string; add: string; none: string };
  picker(onPick: (id: string) => void, onClose: () => void): ReactNode;
}

function Links({ incidentId, kind, ids, words, picker }: Props) {
  const go = useGo();
  const { link, unlink } = useIncidentLinks(incidentId, kind);
  const [picking, setPicking] = useState(false);
  function pick(id: string) {
    setPicking(false);
    if (!ids.includes(id)) void link(id);
  }
  return (
    <Stack gap="none">
      <Section
        title={words.title}
        action={<Button variant="plain" icon="link-variant" label={words.add} onPress={() => setPicking(true)} />}
      />
      {ids.length === 0 ? (
        <Text colour="muted">{words.none}</Text>
      ) : (
        <ShortList
          items={ids}
          first={10}
          renderItem={(id) => (
            <PlaceRow key={id} kind={kind} id={id} onPress={() => go.toRecord(kind, id)} onUnlink={() => unlink(id)} />
          )}
        />
      )}
      {picking && picker(pick, () => setPicking(false))}
    </Stack>
  );
}

export function IncidentLinks({ incident }: { incident: Incident }) {
  const { id, clientIds, encampmentId } = incident;
  return (
    <>
      <Links
        incidentId={id}
        kind="clients"
        ids={clientIds}
        words={{ title: 'People', add: 'Link client', none: 'No client is linked to this incident.' }}
        picker={(onPick, onClose) => (
          <ClientPickerSheet
            title="Link a client"
            excludeIds={clientIds}
            onPick={(client) => onPick(client.id)}
            onClose={onClose}
          />
        )}
      />
      <Links
        incidentId={id}
        kind="encampments"
        ids={encampmentId ? [encampmentId] : []}
        words={{
          title: 'Encampment',
          add: encampmentId ? 'Change camp' : 'Link camp',
          none: 'No encampment is linked to this incident.',
        }}
        picker={(onPick, onClose) => <CampPickerSheet near={incident} onPick={onPick} onClose={onClose} />}
      />
    </>
  );
}
