import type { HazardNotice } from '@/domain/hazards/notice';

/** One notice to one provider. A sender throws a Refusal with the reason that the worker is shown. */
export interface Envelope {
  /** The same on every try, so that the receiver can spot a repeat. */
  id: string;
  address: string;
  notice: HazardNotice;
  photo: Buffer | null;
}

export const SEND_TIMEOUT = 20_000;
