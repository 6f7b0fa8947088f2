import { useDeferredValue } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Rows } from '@/components/ui/Rows';
import type { ClientValues } from '@/domain/clients/forms';
import { useClientAnswers } from '@/hooks/clients/use-client-search';
import { useGo } from '@/hooks/use-go';
import { ClientRow } from './ClientRow';

/** One person entered twice could hold two beds. This only offers; it never stops a save. */
export function LikelyMatches() {
  const go = useGo();
  const { control } = useFormContext<ClientValues>();
  const [firstName, alias, birthYear] = useDeferredValue(
    useWatch({ control, name: ['firstName', 'alias', 'birthYear'] }),
  );
  const matches = useClientAnswers().likelyMatches({ firstName, alias, birthYear });
  if (matches.length === 0) return null;
  return (
    <Stack gap="small">
      <Notice
        tone="waiting"
        icon="account-search-outline"
        title="Already on record?"
        detail="If this is someone else, carry on."
      />
      <Rows>
        {matches.map((client) => (
          <ClientRow key={client.id} described client={client} onPress={() => go.to('Client', { id: client.id })} />
        ))}
      </Rows>
    </Stack>
  );
}
