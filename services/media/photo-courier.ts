import type { Courier } from '@/services/sync/courier';
import { recordCourier } from '@/services/sync/record-courier';

export const photoCourier: Courier = { ...recordCourier, lane: 'photos', maxRetries: 3 };
