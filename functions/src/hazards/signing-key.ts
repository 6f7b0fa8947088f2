import { createHmac } from 'node:crypto';

/** Each webhook has a key of its own, so that one provider cannot sign a notice to another. */
export const signingKeyOf = (secret: string, address: string) =>
  createHmac('sha256', secret).update(address).digest('hex');
