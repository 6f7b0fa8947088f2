import { TypeGrid } from '@/components/places/TypeGrid';
import { Screen } from '@/components/ui/Screen';
import { useGo } from '@/hooks/use-go';

export function IncidentTypesScreen() {
  const go = useGo();
  return (
    <Screen title="New incident" subtitle="What has happened?">
      <TypeGrid onPick={(typeId) => go.replace('IncidentForm', { typeId })} />
    </Screen>
  );
}
