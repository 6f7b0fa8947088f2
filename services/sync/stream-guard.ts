import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { TIMINGS } from '@/constants/timings';
import { orGiveUp } from '@/services/failures';
import type { SyncParts } from './mirror';

/**
 * All listeners share one stream, which can die in silence while new requests still get through. Old bed counts
 * would then pass for live ones, so the stream is asked for an echo now and then.
 */
export function guardStream({ server: { live }, connection }: SyncParts, userId: string) {
  let patience = TIMINGS.streamEcho;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function echo(asked: typeof timer) {
    const answer = orGiveUp(getDocFromServer(doc(live, 'staff', userId)), patience);
    const answered = await answer.then(
      () => true,
      () => false,
    );
    if (timer !== asked) return;
    // A slow link may just be busy with a large answer, so each further try waits longer.
    patience = answered ? TIMINGS.streamEcho : 2 * patience;
    if (answered) echoIn(TIMINGS.heartbeat);
    else redial();
  }

  function echoIn(wait: number) {
    clearTimeout(timer);
    timer = setTimeout(() => connection.isOnline() && echo(timer), wait);
  }

  function redial() {
    void disableNetwork(live).then(() => enableNetwork(live));
    echoIn(TIMINGS.streamEcho);
  }

  // Left to itself, Firestore takes up to half a minute to notice that the network is back.
  connection.onContact(redial);
  echoIn(TIMINGS.streamEcho);
  return () => {
    clearTimeout(timer);
    timer = undefined;
  };
}
