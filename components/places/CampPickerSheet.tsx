import { useWindowDimensions } from 'react-native';
import { Stack } from '@/components/ui/Layout';
import { ListState } from '@/components/ui/ListState';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { ShortList } from '@/components/ui/ShortList';
import type { Position } from '@/domain/records/fields';
import { useSiteSearch } from '@/hooks/places/use-site-search';
import { useMirror } from '@/hooks/use-mirror';
import { useRecords } from '@/hooks/use-records';
import { PlaceRow } from './PlaceRow';

interface Choice {
  near: Position;
  onPick(id: string): void;
}

const NONE_FOUND = {
  icon: 'tent',
  tone: 'encampment',
  title: 'No encampment found',
  message: 'To add one, tap its spot on the map.',
} as const;

function CampFinder({ near, onPick }: Choice) {
  const { typed, type, found } = useSiteSearch(useRecords('encampments'), near);
  const source = useMirror('encampments');
  return (
    <Stack style={{ minHeight: useWindowDimensions().height * 0.6 }}>
      <SearchBox label="Search encampments" value={typed} onChange={type} />
      {found.length === 0 ? (
        <ListState source={source} empty={NONE_FOUND} />
      ) : (
        <ShortList
          items={found}
          renderItem={({ id }) => (
            <PlaceRow key={id} kind="encampments" id={id} from={near} onPress={() => onPick(id)} />
          )}
        />
      )}
    </Stack>
  );
}

export const CampPickerSheet = ({ onClose, ...choice }: Choice & { onClose(): void }) => (
  <Sheet title="Link an encampment" subtitle="Nearest to the incident first" onClose={onClose}>
    <CampFinder {...choice} />
  </Sheet>
);
