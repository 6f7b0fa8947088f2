import { useState } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ShortList } from '@/components/ui/ShortList';
import type { Look } from '@/constants/icons';
import { CAMP_LOOKS } from '@/constants/map';
import { dotted } from '@/domain/format';
import type { Encampment } from '@/domain/records/places';
import { QUERIES } from '@/domain/sync/queries';
import { useCampStatus } from '@/hooks/places/use-camp-status';
import { useFormat } from '@/hooks/use-format';
import { useQuery } from '@/hooks/use-query';
import { useStaffName } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';

type Step = Local<Look & { id: string; createdBy: string; at: number }>;

const FIRST_SEEN: Look = { label: 'First recorded', icon: 'map-marker-plus-outline', tone: 'primary' };
const NEXT_REPORT = {
  active: {
    action: 'Report cleared',
    icon: CAMP_LOOKS.cleared.icon,
    title: 'Has everyone left?',
    message: 'Its pin turns grey for the whole team. Its photos and incidents are kept.',
    confirm: 'Yes, it is cleared',
  },
  cleared: {
    action: 'Report active again',
    icon: CAMP_LOOKS.active.icon,
    title: 'Are people living here again?',
    message: 'The whole team will see it as active.',
    confirm: 'Yes, it is active',
  },
};

function StepRow({ label, icon, tone, createdBy, at, sync }: Step) {
  const detail = dotted(useStaffName(createdBy), useFormat().moment(at));
  return (
    <Row
      title={label}
      detail={detail}
      icon={icon}
      tone={tone}
      stripe={tone}
      trailing={sync && <SyncBadge sync={sync} />}
    />
  );
}

/** Who has found the camp lived in or cleared, latest first, and the way to say that it has changed. */
export function CampStatus({ camp }: { camp: Encampment }) {
  const { records } = useQuery(QUERIES.reportsOnCamp(camp.id));
  const { run, busy } = useCampStatus(camp);
  const [askedWhile, setAskedWhile] = useState<Encampment['status']>();
  const { action, confirm, ...question } = NEXT_REPORT[camp.status];
  const dismiss = () => setAskedWhile(undefined);
  const steps: Step[] = [
    ...records.map((report) => ({ ...report, ...CAMP_LOOKS[report.status] })),
    { ...FIRST_SEEN, id: camp.id, createdBy: camp.createdBy, at: camp.createdAt },
  ];
  return (
    <>
      <Section title="History" />
      <ShortList items={steps} first={3} renderItem={(step) => <StepRow key={step.id} {...step} />} />
      <Button variant="outlined" icon={question.icon} label={action} onPress={() => setAskedWhile(camp.status)} />
      {/* If a colleague reports the same meanwhile, the question goes away rather than turning into its opposite. */}
      {askedWhile === camp.status && (
        <Dialog {...question} onDismiss={dismiss}>
          <Button label={confirm} busy={busy} onPress={() => run().then(dismiss)} />
          <Button variant="plain" label="Cancel" onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}
