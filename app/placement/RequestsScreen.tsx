import { RequestCard } from '@/components/placement/RequestCard';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useRowsMoved } from '@/hooks/placement/use-settling';
import { useOpenRequests } from '@/hooks/use-open-requests';

export function RequestsScreen() {
  const { requests, status, retry } = useOpenRequests();
  const moved = useRowsMoved(requests);
  const subtitle = requests.length > 0 ? `${requests.length} waiting · longest wait first` : undefined;
  return (
    <Screen title="Requests" subtitle={subtitle} scrolls={false}>
      <List
        cards
        items={requests}
        source={{ status, retry }}
        renderItem={(request) => <RequestCard request={request} moved={moved} />}
        empty={{
          icon: 'check-all',
          tone: 'good',
          title: 'Nobody is waiting',
          message: 'A request shows here as soon as someone makes it from a client’s profile.',
        }}
      />
    </Screen>
  );
}
