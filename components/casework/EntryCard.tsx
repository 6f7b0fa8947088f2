import { useState, type ReactNode } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Look } from '@/constants/icons';
import { useWorkspace } from '@/context/session';
import type { Owned } from '@/domain/records/fields';
import { useFormat } from '@/hooks/use-format';
import { useStaffName } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';

const PREVIEW = { lines: 8, characters: 500 };

function Passage({ text }: { text: string }) {
  const [whole, setWhole] = useState(false);
  const long = text.length > PREVIEW.characters || text.split('\n').length > PREVIEW.lines;
  return (
    <Stack gap="none">
      <Text numberOfLines={long && !whole ? PREVIEW.lines : undefined}>{text}</Text>
      {long && (
        <Button
          variant="plain"
          label={whole ? 'Show less' : 'Show all'}
          aria-expanded={whole}
          onPress={() => setWhole(!whole)}
        />
      )}
    </Stack>
  );
}

interface Props {
  look: Look;
  entry: Local<Owned>;
  authorId: string;
  at: number;
  text: string;
  /** Offered only to the entry's owner. */
  onEdit(): void;
  action?: ReactNode;
  /** A quiet last line. */
  children?: ReactNode;
}

/** Something that one worker wrote about a client. */
export function EntryCard({ look, entry, authorId, at, text, onEdit, action, children }: Props) {
  const mine = entry.ownerId === useWorkspace().userId;
  return (
    <Card gap="small">
      <Inline gap="medium">
        <IconSquare icon={look.icon} tone={look.tone} />
        <Stack fill gap="none">
          <Text variant="strong" numberOfLines={2}>
            {useStaffName(authorId)}
          </Text>
          <Text variant="secondary">{useFormat().moment(at)}</Text>
        </Stack>
        <Inline gap="none">
          {mine && <IconButton icon="pencil-outline" colour="muted" label={`Edit ${look.label}`} onPress={onEdit} />}
          {action}
        </Inline>
      </Inline>
      {text !== '' && <Passage key={entry.id} text={text} />}
      {(children || entry.sync) && (
        <Inline wrap style={{ justifyContent: 'space-between' }}>
          {children}
          <SyncBadge sync={entry.sync} />
        </Inline>
      )}
    </Card>
  );
}
