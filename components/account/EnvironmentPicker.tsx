import { useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListState } from '@/components/ui/ListState';
import { PickerField } from '@/components/ui/PickerField';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import type { Environments } from '@/hooks/use-environments';

export function EnvironmentPicker({ list, error }: { list: Environments; error?: string }) {
  const [open, setOpen] = useState(false);
  const { environments, chosen, choose, retry } = list;
  const pick = (id: string) => {
    choose(id);
    setOpen(false);
  };
  return (
    <>
      <PickerField
        label="Environment"
        icon="map-marker-radius"
        value={chosen?.name}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Environment" subtitle="Where your team works" onClose={() => setOpen(false)}>
          {environments?.length ? (
            <Rows>
              {environments.map(({ id, name, level }) => (
                <Row
                  key={id}
                  title={name}
                  detail={level === 'state' ? 'State-wide' : 'Region'}
                  icon={level === 'state' ? 'bank' : 'map-marker-radius'}
                  trailing={id === chosen?.id && <Icon name="check-circle" colour="primary" size={24} />}
                  onPress={() => pick(id)}
                />
              ))}
            </Rows>
          ) : (
            <ListState
              source={{ status: list.error ? 'failed' : environments ? 'live' : 'loading', retry }}
              empty={{
                icon: 'map-marker-off',
                title: 'No environments yet',
                message: 'Your programme manager sets these up.',
                action: { label: 'Check again', onPress: retry },
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
