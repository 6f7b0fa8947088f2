import { useState } from 'react';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segments } from '@/components/ui/Segments';
import { useSiteSearch } from '@/hooks/places/use-site-search';
import { useGo } from '@/hooks/use-go';
import { useMirror } from '@/hooks/use-mirror';
import { usePosition } from '@/hooks/use-position';
import { useRecords } from '@/hooks/use-records';
import { KIND_LOOKS } from '@/constants/icons';
import { counted, dotted } from '@/domain/format';

const LISTS = [
  { value: 'encampments', label: 'Encampments' },
  { value: 'incidents', label: 'Incidents' },
] as const;

/** The map's camps and incidents, for anyone who would rather not use a map, or cannot. */
export function PlacesScreen() {
  const go = useGo();
  const { here } = usePosition();
  const [kind, setKind] = useState<(typeof LISTS)[number]['value']>('encampments');
  const sites = useRecords(kind);
  const source = useMirror(kind);
  const { typed, type, found, byDistance } = useSiteSearch(sites, here);
  const { icon, tone, label } = KIND_LOOKS[kind];
  const noun = label.toLowerCase();
  const add = () => (kind === 'incidents' ? go.to('IncidentTypes') : go.to('EncampmentForm'));
  return (
    <Screen
      title="Places"
      subtitle={
        found.length > 0
          ? dotted(counted(found.length, noun), byDistance ? 'nearest first' : 'newest first')
          : undefined
      }
      scrolls={false}
      footer={<Button icon="plus" label={`New ${noun}`} onPress={add} />}
    >
      <List
        items={found}
        source={sites.length > 0 && found.length === 0 ? undefined : source}
        header={
          <>
            <Segments options={LISTS} value={kind} onChange={(list) => setKind(list)} />
            <SearchBox label={`Search ${noun}s`} value={typed} onChange={type} />
          </>
        }
        empty={
          sites.length > 0
            ? {
                icon: 'magnify',
                tone: 'muted',
                title: `No ${noun} matches`,
                message: 'Try fewer letters, or add it below.',
              }
            : { icon, tone, title: `No ${noun}s yet`, message: 'Add the first one below.' }
        }
        renderItem={({ id }) => <PlaceRow kind={kind} id={id} from={here} onPress={() => go.toRecord(kind, id)} />}
      />
    </Screen>
  );
}
