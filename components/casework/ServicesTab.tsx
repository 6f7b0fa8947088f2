import { SyncBadge } from '@/components/sync/SyncBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/context/session';
import { monthOf } from '@/domain/clients/service-use';
import { numeral } from '@/domain/format';
import type { ServiceRecord } from '@/domain/records/people';
import { useServiceHistory } from '@/hooks/clients/use-service-history';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecords, useStaffName } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';
import { AddEntry } from './AddEntry';
import type { TabProps } from './props';
import { SERVICE_ICON, serviceIcon } from './service-options';
import { inAll, ServiceChart } from './ServiceChart';

function ServiceRow({ service }: { service: Local<ServiceRecord> }) {
  const { id, clientId, serviceType, quantity, date, notes, sync } = service;
  const go = useGo();
  const mine = service.ownerId === useWorkspace().userId;
  return (
    <Row
      stripe="primary"
      icon={serviceIcon(useRecords('serviceTypes'), serviceType)}
      title={`${serviceType} × ${numeral(quantity)}`}
      detail={`${useFormat().day(date)} · ${useStaffName(service.createdBy)}`}
      action={
        mine && (
          <IconButton
            icon="pencil-outline"
            colour="muted"
            label="Edit service"
            onPress={() => go.to('ServiceForm', { clientId, id })}
          />
        )
      }
    >
      {notes !== '' && (
        <Text variant="secondary" colour="ink">
          {notes}
        </Text>
      )}
      {sync && (
        <Inline>
          <SyncBadge sync={sync} />
        </Inline>
      )}
    </Row>
  );
}

export function ServicesTab({ client: { id: clientId }, header }: TabProps) {
  const format = useFormat();
  const history = useServiceHistory(clientId);
  const { records, chart, totalIn, status } = history;
  const current = status === 'live';
  return (
    <List
      items={records}
      source={history}
      onEndReached={history.loadMore}
      header={
        <>
          {header}
          <AddEntry form="service" clientId={clientId} />
          {chart && records.length > 0 && <ServiceChart {...chart} current={current} />}
        </>
      }
      empty={{
        icon: SERVICE_ICON,
        title: 'No services yet',
        message: 'Log meals, blankets and other help as you give it.',
      }}
      sectionOf={({ date }) => {
        const total = totalIn(monthOf(date));
        return { title: format.month(date), aside: total === null ? undefined : inAll(total, current) };
      }}
      renderItem={(service) => <ServiceRow service={service} />}
    />
  );
}
