import { useDeferredValue, useState } from 'react';
import { Companions } from '@/components/placement/Companions';
import { OfferCard } from '@/components/placement/OfferCard';
import { PartyScopePicker } from '@/components/placement/PartyScopePicker';
import { RefusalNotice } from '@/components/placement/RefusalNotice';
import { UnconfirmedNotice } from '@/components/placement/UnconfirmedNotice';
import { List } from '@/components/ui/List';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Unavailable } from '@/components/ui/Unavailable';
import { SHORT_LIST } from '@/constants/placement';
import type { ScreenProps } from '@/constants/routes';
import { searchItems } from '@/domain/inventory/overview';
import { partyName } from '@/domain/placement/action-words';
import { keptWords, standingWords, tonightWords } from '@/domain/placement/stay-words';
import { useUnconfirmed } from '@/hooks/placement/use-attempts';
import { useEditedParty } from '@/hooks/placement/use-edited-party';
import { useEditedPlacement } from '@/hooks/placement/use-edited-placement';
import { useOffers } from '@/hooks/placement/use-offers';
import { useClients } from '@/hooks/placement/use-party';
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
  const { open, edited, staleMessage, source: placementSource } = useEditedPlacement(clientId, reservationId);
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const editedParty = useEditedParty(edited?.reservation);
  const party = useClients([clientId, ...pickedIds, ...editedParty.includedClientIds]);
  const [client, ...companions] = party;
  // A worker stands beside the client. A coordinator who changes a placement is usually at a desk.
  const { offers, waiting } = useOffers(party, (edited ? client?.lastSeen : here) ?? client?.lastSeen ?? here);
  const { choose, labelFor, refusal, busyId } = usePlacing(clientId, party, edited?.reservation);
  const unconfirmed = useUnconfirmed({ clientId });
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  if (client?.id !== clientId) return <MissingRecord kind="clients" />;
  if (staleMessage && !busyId)
    return (
      <Unavailable title={partyName([client])} icon="swap-horizontal" reason={staleMessage} source={placementSource} />
    );
  const isMove = edited?.reservation.state === 'confirmed';
  const needsBed = edited?.item.kind === 'shelter_bed';
  const others = offers.filter(({ item }) => item.id !== edited?.item.id && (!needsBed || item.kind === 'shelter_bed'));
  const items = others.map(({ item }) => item);
  const found = new Set(searchItems(items, sought));

  return (
    <Screen
      title={`${isMove ? 'Move' : 'Place'} ${partyName(party)}`}
      subtitle={`${tonightWords(reading)} · best fit first`}
      scrolls={false}
      footer={
        (refusal || unconfirmed) && (
          <>
            <UnconfirmedNotice clientId={clientId} />
            <RefusalNotice refusal={refusal} kept={edited && keptWords(edited.reservation, edited.item, reading)} />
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
            {open && (edited || !busyId) && (
              <Notice
                tone={edited ? 'primary' : 'waiting'}
                title={standingWords(open.reservation, open.item, reading)}
              />
            )}
            <Companions client={client} companions={companions} onChange={edited ? undefined : setPickedIds} />
            {isMove && editedParty.hasCompanions && (
              <PartyScopePicker
                hint={
                  editedParty.arrivedClients.length > 0
                    ? `Already arrived: ${partyName(editedParty.arrivedClients)}`
                    : undefined
                }
                wholeParty={editedParty.wholeParty}
                onChange={editedParty.setWholeParty}
              />
            )}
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
