import { useState } from 'react';
import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { LIMITS } from '@/domain/limits';
import { clientName, shortName, type Client } from '@/domain/records/people';
import { ClientNeeds } from './ClientNeeds';

interface Props {
  client: Client;
  companions: readonly Client[];
  /** Without it the party is fixed, as a request's is. */
  onChange?(ids: string[]): void;
}

/** Who is being placed and what each needs. A couple or a family gets a place each, or nobody does. */
export function Companions({ client, companions, onChange }: Props) {
  const [picking, setPicking] = useState(false);
  const ids = companions.map(({ id }) => id);

  function add({ id }: Client) {
    setPicking(false);
    onChange?.([...ids, id]);
  }

  return (
    <Stack gap="small">
      <Inline wrap style={{ rowGap: 0 }}>
        <Stack style={{ flexGrow: 1, flexShrink: 1 }}>
          <ClientNeeds client={client} />
        </Stack>
        {onChange && ids.length + 1 < LIMITS.partySize && (
          <Chip role="button" icon="account-multiple-plus" label="Place together" onPress={() => setPicking(true)} />
        )}
      </Inline>
      {companions.length > 0 && (
        <Rows>
          {companions.map((other) => (
            <Row
              key={other.id}
              title={`With ${clientName(other)}`}
              leading={<ClientAvatar client={other} />}
              action={
                onChange && (
                  <IconButton
                    icon="close"
                    colour="muted"
                    label={`Remove ${shortName(other)}`}
                    onPress={() => onChange(ids.filter((id) => id !== other.id))}
                  />
                )
              }
            >
              <ClientNeeds client={other} />
            </Row>
          ))}
        </Rows>
      )}
      {picking && (
        <ClientPickerSheet
          title={`Place with ${shortName(client)}`}
          excludeIds={[client.id, ...ids]}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
