import { useDeferredValue, useState } from 'react';
import { Companions } from '@/components/placement/Companions';
import { OfferCard } from '@/components/placement/OfferCard';
import { RefusalNotice } from '@/components/placement/RefusalNotice';
import { UnconfirmedNotice } from '@/components/placement/UnconfirmedNotice';
import { List } from '@/components/ui/List';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { SHORT_LIST } from '@/constants/placement';
import type { ScreenProps } from '@/constants/routes';
import { searchItems } from '@/domain/inventory/overview';
import { partyName } from '@/domain/placement/action-words';
import { keptWords, standingWords, tonightWords } from '@/domain/placement/stay-words';
import { useUnconfirmed } from '@/hooks/placement/use-attempts';
import { useOffers } from '@/hooks/placement/use-offers';
import { useClients, useCompanionIds } from '@/hooks/placement/use-party';
import { usePlacements } from '@/hooks/placement/use-placements';
import { usePlacing } from '@/hooks/placement/use-placing';
import { useReading } from '@/hooks/placement/use-reading';
import { useMirror } from '@/hooks/use-mirror';
import { usePosition } from '@/hooks/use-position';

const NO_MATCH = { icon: 'magnify', title: 'No shelter matches', message: 'Try part of its name or street.' } as const;
const NONE = { icon: 'bed', title: 'No shelters yet', message: 'A coordinator adds them on the Dashboard.' } as const;

export function PlaceClientScreen({ route: { params } }: ScreenProps<'PlaceClient'>) {
  const { clientId, reservationId } = params;
  const reading = useReading();
  const source = useMirror('inventory');
  const { here } = usePosition();
  const { open } = usePlacements(clientId);
  const changing = open?.reservation.id === reservationId ? open : undefined;
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const requestedIds = useCompanionIds(changing?.reservation);
  const party = useClients([clientId, ...(changing ? requestedIds : pickedIds)]);
  const [client, ...companions] = party;
  // A worker stands beside the client. A coordinator who changes a placement is usually at a desk.
  const { offers, waiting } = useOffers(party, (changing ? client?.lastSeen : here) ?? client?.lastSeen ?? here);
  const { choose, labelFor, refusal, busyId } = usePlacing(clientId, party, changing?.reservation);
  const unconfirmed = useUnconfirmed({ clientId });
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  if (client?.id !== clientId) return <MissingRecord kind="clients" />;
  const others = offers.filter(({ id }) => id !== changing?.item.id);
  const items = others.map(({ item }) => item);
  const found = new Set(searchItems(items, sought));

  return (
    <Screen
      title={`${changing?.reservation.state === 'confirmed' ? 'Move' : 'Place'} ${partyName(party)}`}
      subtitle={`${tonightWords(reading)} · best fit first`}
      scrolls={false}
      footer={
        (refusal || unconfirmed) && (
          <>
            <UnconfirmedNotice clientId={clientId} />
            <RefusalNotice
              refusal={refusal}
              kept={changing && keptWords(changing.reservation, changing.item, reading)}
            />
          </>
        )
      }
    >
      <List
        cards
        items={others.filter(({ item }) => found.has(item))}
        source={others.length > 0 && sought ? undefined : source}
        empty={others.length > 0 ? NO_MATCH : NONE}
        header={
          <>
            {open && (changing || !busyId) && (
              <Notice
                tone={changing ? 'primary' : 'waiting'}
                title={standingWords(open.reservation, open.item, reading)}
              />
            )}
            <Companions client={client} companions={companions} onChange={changing ? undefined : setPickedIds} />
            {(others.length > SHORT_LIST || typed !== '') && (
              <SearchBox label="Search shelters" value={typed} onChange={setTyped} />
            )}
          </>
        }
        renderItem={(offer) => (
          <OfferCard
            offer={offer}
            waiting={waiting[offer.id] ?? 0}
            label={labelFor(offer)}
            busy={busyId === offer.id}
            onChoose={() => choose(offer)}
          />
        )}
      />
    </Screen>
  );
}
