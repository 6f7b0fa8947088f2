import { xor } from 'es-toolkit';
import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChooseMany } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { NEED_LOOKS } from '@/constants/placement';
import { RADIUS } from '@/constants/theme';
import { useWorkspace } from '@/context/session';
import { NEEDS, shortName, type Client } from '@/domain/records/people';
import { creation } from '@/domain/sync/changes';
import { useTask } from '@/hooks/use-task';
import { newId } from '@/services/ids';
import { NeedBadges } from './NeedBadges';

const OPTIONS = NEEDS.map((value) => ({ value, ...NEED_LOOKS[value] }));

function NeedsForm({ client, onSaved }: { client: Client; onSaved(): void }) {
  const { outbox, clock } = useWorkspace();
  const [needs, setNeeds] = useState(client.needs);
  const { run, busy, error } = useTask(
    async () => {
      const report = { clientId: client.id, needs, at: clock.now() };
      if (xor(needs, client.needs).length > 0) await outbox.save(creation('needsReports', newId(), report));
      onSaved();
    },
    { inline: true },
  );
  return (
    <>
      <ChooseMany
        label="What matters for a shelter?"
        hint="All are optional. They put the best fit first, and never hide a shelter."
        options={OPTIONS}
        value={needs}
        onChange={setNeeds}
      />
      <Notice title={error} />
      <Button label="Save needs" busy={busy} onPress={run} />
    </>
  );
}

/** A client's needs as badges. A tap edits them, which any member may do, offline too. */
export function ClientNeeds({ client }: { client: Client }) {
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const noted = client.needs.map((need) => NEED_LOOKS[need].label).join(', ');
  return (
    <>
      <Touchable
        aria-label={noted ? `Edit needs: ${noted}` : 'Add needs'}
        onPress={() => setEditing(true)}
        style={{ borderRadius: RADIUS.control }}
      >
        <Inline gap="hair">
          <NeedBadges needs={client.needs}>
            <Icon name="pencil-outline" size={18} colour="muted" />
          </NeedBadges>
          {client.needs.length === 0 && <Badge icon="plus" label="Add needs" />}
        </Inline>
      </Touchable>
      {editing && (
        <Sheet title="Needs" subtitle={shortName(client)} onClose={close}>
          <NeedsForm client={client} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
