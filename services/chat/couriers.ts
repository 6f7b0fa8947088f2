import { addDoc, collection, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { Refusal } from '@/domain/refusal';
import type { Courier } from '@/services/sync/courier';
import { isFinal, stamped } from '@/services/sync/record-courier';

function rethrow(error: unknown): never {
  throw isFinal(error) ? new Refusal('not-allowed', 'This chat is no longer available.') : error;
}

export const messageCourier: Courier = {
  lane: 'chat',
  maxRetries: 5,
  async send({ server, connection }, { fields }) {
    const messages = collection(server.direct, `channels/${fields.channel}/messages`);
    const sent = addDoc(messages, { ...stamped(fields), sentAt: serverTimestamp() });
    return (await connection.attempt(sent).catch(rethrow)).id;
  },
};

export const followCourier: Courier = {
  lane: 'chat',
  async send({ server, connection }, { recordId, fields }) {
    const sent = setDoc(doc(server.direct, 'chatFollows', recordId), stamped(fields), { merge: true });
    await connection.attempt(sent).catch(rethrow);
  },
};
