import type { ReactNode } from 'react';
import { UnsavedNotice } from '@/components/forms/UnsavedNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { FoldedText } from '@/components/ui/FoldedText';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Look } from '@/constants/icons';
import { useWorkspace } from '@/context/session';
import { dotted } from '@/domain/format';
import type { Owned } from '@/domain/records/fields';
import { useFormat } from '@/hooks/use-format';
import { useStaffName } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';

interface Props {
  look: Look;
  entry: Local<Owned>;
  authorId: string;
  at: number;
  text: string;
  /** Where an unsaved edit of it would be. */
  draftKey: string;
  /** Offered only to the entry's owner. */
  onEdit(): void;
  action?: ReactNode;
  /** A quiet last line. */
  children?: ReactNode;
}

/** Something that one worker wrote about a client. */
export function EntryCard({ look, entry, authorId, at, text, draftKey, onEdit, action, children }: Props) {
  const mine = entry.ownerId === useWorkspace().userId;
  return (
    <Card gap="small">
      <Inline gap="medium">
        <IconSquare icon={look.icon} tone={look.tone} />
        <Stack fill gap="none">
          <Text variant="strong" numberOfLines={2}>
            {useStaffName(authorId)}
          </Text>
          <Text variant="secondary">{dotted(useFormat().moment(at), entry.rev > 1 && 'edited')}</Text>
        </Stack>
        <Inline gap="none">
          {mine && <IconButton icon="pencil-outline" colour="muted" label={`Edit ${look.label}`} onPress={onEdit} />}
          {action}
        </Inline>
      </Inline>
      {entry.sync && (
        <Inline>
          <SyncBadge sync={entry.sync} />
        </Inline>
      )}
      {text !== '' && <FoldedText key={entry.id} text={text} />}
      {mine && <UnsavedNotice noun="edit" draftKey={draftKey} onPress={onEdit} />}
      {children}
    </Card>
  );
}
