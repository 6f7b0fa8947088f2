import { addDoc, collection, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { Refusal } from '@/domain/refusal';
import type { Courier } from '@/services/sync/courier';
import { isFinal, stamped } from '@/services/sync/record-courier';

export const messageCourier: Courier = {
  lane: 'chat',
  maxRetries: 5,
  async send({ server, connection, store, userId }, { fields }) {
    // The listener may have brought the message even though its reply was lost.
    const arrived = store.messages
      .all()
      .find(({ key, senderId, sync }) => key === fields.key && senderId === userId && !sync);
    if (arrived) return arrived.id;
    const messages = collection(server.direct, `channels/${fields.channel}/messages`);
    try {
      return (await connection.attempt(addDoc(messages, { ...stamped(fields), sentAt: serverTimestamp() }))).id;
    } catch (error) {
      throw isFinal(error) ? new Refusal('not-allowed', 'This chat is no longer available.') : error;
    }
  },
};

export const followCourier: Courier = {
  lane: 'chat',
  async send({ server, connection }, { recordId, fields }) {
    try {
      await connection.attempt(setDoc(doc(server.direct, 'chatFollows', recordId), stamped(fields), { merge: true }));
    } catch (error) {
      // A true refusal means that the chat is gone, which leaves nothing to follow and nothing to tell the user.
      if (!isFinal(error) || !(await connection.check())) throw error;
    }
  },
};
