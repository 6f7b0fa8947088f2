import { SyncBadge } from '@/components/sync/SyncBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { workLook } from '@/constants/work';
import type { Activity } from '@/domain/records/organisation';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecordName } from '@/hooks/use-record-name';
import type { Local } from '@/services/sync/table';

export function ActivityRow({ activity }: { activity: Local<Activity> }) {
  const { verb, at, targetKind, subjectKind: kind, subjectId: id, sync } = activity;
  const go = useGo();
  const format = useFormat();
  const name = useRecordName({ kind, id });
  const { icon, tone, tab } = workLook(targetKind);
  return (
    <Row
      icon={icon}
      tone={tone}
      stripe={tone}
      title={name ?? workLook(kind).label}
      detail={verb}
      trailing={sync ? <SyncBadge sync={sync} /> : <Text variant="secondary">{format.time(at)}</Text>}
      onPress={() => (tab ? go.to('Client', { id, tab }) : go.toRecord(kind, id))}
    />
  );
}
