import { upperFirst } from 'es-toolkit';
import { useState, type ComponentType } from 'react';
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
import { ListScrollContext } from '@/context/list-scroll';
import { shortName } from '@/domain/records/people';
import { QUERIES } from '@/domain/sync/queries';
import { useKeptHistory } from '@/hooks/clients/use-kept-history';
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
const TAB_QUERIES = {
  notes: QUERIES.notesOf,
  assessments: QUERIES.assessmentsOf,
  services: QUERIES.servicesOf,
  encounters: QUERIES.encountersOf,
  placements: QUERIES.placementsOf,
};
const OPTIONS = (Object.keys(TABS) as ClientTab[]).map((value) => ({ value, label: upperFirst(value) }));
/** Scrolled this far, the header's name is out of sight, and the top bar says whose record this is. */
const PAST_NAME = 32;

export function ClientScreen({ route: { params }, navigation }: ScreenProps<'Client'>) {
  const go = useGo();
  const client = useRecord('clients', params.id);
  const placed = usePlacements(params.id).open;
  useKeptHistory(params.id);
  const open = OPTIONS.find(({ value }) => value === params.tab)?.value ?? 'placements';
  const [scrolledTab, setScrolledTab] = useState<ClientTab | null>(null);
  // Each tab opens at its top.
  if (scrolledTab && scrolledTab !== open) setScrolledTab(null);
  if (!client) return <MissingRecord kind="clients" />;
  const Tab = TABS[open];
  return (
    <Screen
      title={scrolledTab ? shortName(client) : undefined}
      scrolls={false}
      query={TAB_QUERIES[open](client.id)}
      actions={<ProfileActions client={client} />}
      footer={
        !placed && (
          <Button icon="bed" label="Place client" onPress={() => go.to('PlaceClient', { clientId: client.id })} />
        )
      }
    >
      <ListScrollContext
        value={({ nativeEvent }) => setScrolledTab(nativeEvent.contentOffset.y > PAST_NAME ? open : null)}
      >
        <Tab
          client={client}
          header={
            <>
              <ProfileHeader client={client} />
              <LinkedIncidents clientId={client.id} first={1} />
              <Segments options={OPTIONS} value={open} onChange={(tab) => navigation.setParams({ tab })} />
            </>
          }
        />
      </ListScrollContext>
    </Screen>
  );
}
