import { upperFirst } from 'es-toolkit';
import type { ComponentType } from 'react';
import { AssessmentsTab } from '@/components/casework/AssessmentsTab';
import { EncountersTab } from '@/components/casework/EncountersTab';
import { NotesTab } from '@/components/casework/NotesTab';
import { ServicesTab } from '@/components/casework/ServicesTab';
import type { TabProps } from '@/components/casework/props';
import { ProfileActions, ProfileHeader } from '@/components/clients/ProfileHeader';
import { LinkedIncidents } from '@/components/detail/LinkedIncidents';
import { PlacementsTab } from '@/components/placement/PlacementsTab';
import { Button } from '@/components/ui/Button';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { ClientTab, ScreenProps } from '@/constants/routes';
import { usePlacements } from '@/hooks/placement/use-placements';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';

const TABS: Record<ClientTab, ComponentType<TabProps>> = {
  notes: NotesTab,
  assessments: AssessmentsTab,
  services: ServicesTab,
  encounters: EncountersTab,
  placements: PlacementsTab,
};
const OPTIONS = (Object.keys(TABS) as ClientTab[]).map((value) => ({ value, label: upperFirst(value) }));

export function ClientScreen({ route: { params }, navigation }: ScreenProps<'Client'>) {
  const go = useGo();
  const client = useRecord('clients', params.id);
  const placed = usePlacements(params.id).open;
  if (!client) return <MissingRecord kind="clients" />;
  const open = OPTIONS.find(({ value }) => value === params.tab)?.value ?? 'placements';
  const Tab = TABS[open];
  return (
    <Screen
      scrolls={false}
      actions={<ProfileActions client={client} />}
      footer={
        !placed && (
          <Button icon="bed" label="Place client" onPress={() => go.to('PlaceClient', { clientId: client.id })} />
        )
      }
    >
      <Tab
        client={client}
        header={
          <>
            <ProfileHeader client={client} />
            <LinkedIncidents clientId={client.id} />
            <Segments options={OPTIONS} value={open} onChange={(tab) => navigation.setParams({ tab })} />
          </>
        }
      />
    </Screen>
  );
}
