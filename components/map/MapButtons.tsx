import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Layout';
import { useToast } from '@/context/toast';
import type { Position } from '@/domain/records/fields';
import { useAccount } from '@/hooks/use-account';
import { useGo } from '@/hooks/use-go';
import { usePosition } from '@/hooks/use-position';

export function MapButtons({ onRecentre }: { onRecentre(on: Position): void }) {
  const go = useGo();
  const toast = useToast();
  const { status, here } = usePosition();
  const { defaultCenter } = useAccount().environment;

  function recentre() {
    if (status === 'asking') toast({ tone: 'info', message: 'Still looking for your position' });
    else onRecentre(here ?? defaultCenter);
  }

  return (
    <Stack style={{ alignSelf: 'flex-end' }}>
      <IconButton
        variant="floating"
        icon="format-list-bulleted"
        label="List of places"
        onPress={() => go.to('Places')}
      />
      <IconButton
        variant="floating"
        icon={here ? 'crosshairs-gps' : 'crosshairs'}
        label="Recentre"
        onPress={recentre}
      />
      <IconButton variant="lamp" icon="plus" label="New incident" onPress={() => go.to('IncidentTypes')} />
    </Stack>
  );
}
