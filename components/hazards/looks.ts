import type { Look } from '@/constants/icons';
import { routeOf } from '@/domain/hazards/notice';
import type { Provider } from '@/domain/records/organisation';
import type { Delivery } from '@/domain/records/places';

/** For one provider, and for a report as a whole. */
export const DELIVERY_LOOKS: Record<Delivery['state'] | 'pending', Look> = {
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'waiting' },
  sending: { label: 'Sending', icon: 'send-clock-outline', tone: 'waiting' },
  sent: { label: 'Sent', icon: 'check', tone: 'good' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'bad' },
};

/** Where a provider's notices go. */
export function routeLook(provider: Provider | undefined): Pick<Look, 'label' | 'icon'> {
  const route = provider && routeOf(provider.contactChannel);
  if (!route) return { icon: 'help-circle-outline', label: 'No address' };
  return route.by === 'email'
    ? { icon: 'email-outline', label: route.address }
    : { icon: 'web', label: 'Straight to their system' };
}
