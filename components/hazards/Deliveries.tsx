import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Rows } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/context/session';
import { counted } from '@/domain/format';
import { deliveryTo, mayResend, reachOf } from '@/domain/hazards/notice';
import type { HazardReport } from '@/domain/records/places';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { retryDeliveries } from '@/services/hazards/resend';
import type { Local } from '@/services/sync/table';
import { DELIVERY_LOOKS } from './looks';
import { ProviderRow } from './ProviderRow';

/** How a report stands with each provider, as the server has recorded it. */
export function Deliveries({ report }: { report: Local<HazardReport> }) {
  const workspace = useWorkspace();
  const format = useFormat();
  const { now } = useNow();
  const { user } = useAccount();
  const { run, busy, error } = useTask(() => retryDeliveries(workspace, report.id), { inline: true });
  const rows = report.providerIds.map((id) => ({ id, delivery: deliveryTo(report, id, +now) }));
  const failures = rows.filter(({ delivery }) => delivery?.state === 'failed').length;

  return (
    <>
      <Section title="Providers" aside={reachOf(report)} />
      <Rows>
        {rows.map(({ id, delivery }) => {
          const look = DELIVERY_LOOKS[delivery?.state ?? (report.sync ? 'pending' : 'sending')];
          const detail = delivery?.state === 'sent' ? format.moment(delivery.at) : delivery?.reason;
          return (
            <ProviderRow key={id} providerId={id} stripe={look.tone} detail={detail} trailing={<Badge {...look} />} />
          );
        })}
      </Rows>
      {failures > 0 &&
        (mayResend(user, report) ? (
          <>
            <Notice title={error} />
            <Button label={`Retry ${counted(failures, 'provider')}`} icon="refresh" busy={busy} onPress={run} />
          </>
        ) : (
          <Text variant="secondary">The person who reported this, or a coordinator, can send it again.</Text>
        ))}
    </>
  );
}
