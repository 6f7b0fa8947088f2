import type { Look } from '@/constants/icons';
import type { Delivery } from '@/domain/records/places';

/** For one provider, and for a report as a whole. */
export const DELIVERY_LOOKS: Record<Delivery['state'] | 'pending', Look> = {
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'waiting' },
  sending: { label: 'Sending', icon: 'send-clock-outline', tone: 'waiting' },
  sent: { label: 'Sent', icon: 'check', tone: 'good' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'bad' },
};
