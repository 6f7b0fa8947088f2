import { noop } from 'es-toolkit';
import coerce from 'semver/functions/coerce';
import { inOrder } from '@/domain/in-order';
import { MOST_CRASHES, traceOf, type CrashReport } from '@/domain/launch/crashes';
import { Refusal } from '@/domain/refusal';
import type { Session } from '@/services/account/session';

const KEY = 'crashes';

/** Resolves once the report is saved on the phone. It never fails, since that would be another crash. */
export type ReportCrash = (source: CrashReport['source'], thrown: unknown, componentStack?: string) => Promise<void>;

/** Keeps reports on the phone, and sends them whenever someone is signed in and in contact. */
export function createCrashReporter(
  { state, device: { vault } }: Session,
  app: { version: string | undefined; platform: CrashReport['platform'] },
): ReportCrash {
  const inTurn = inOrder();
  const seen = new Set<string>();
  const waiting = async () => (await vault.get<CrashReport[]>(KEY)) ?? [];
  const amend = (change: (reports: CrashReport[]) => CrashReport[]) =>
    inTurn(async () => vault.set([KEY, change(await waiting())]), 'store');

  async function deliver() {
    const { workspace } = state.getState();
    const reports = await waiting();
    if (reports.length === 0 || !workspace?.connection.isOnline()) return;
    await workspace.server.call('reportCrashes', { reports }).catch((error) => {
      // What the server cannot read now it never will, and it would hold up the rest.
      if (!(error instanceof Refusal && error.reason === 'invalid')) throw error;
    });
    await amend((all) => all.slice(reports.length));
  }
  // After a failure the reports wait for the next contact.
  const send = () => void inTurn(deliver, 'send').catch(noop);

  function attach() {
    state.getState().workspace?.connection.onContact(send);
    if (state.getState().workspace) send();
  }
  attach();
  state.subscribe((now, before) => now.workspace !== before.workspace && attach());

  return async (source, thrown, componentStack) => {
    const trace = traceOf(thrown, componentStack);
    const fingerprint = JSON.stringify(trace);
    if (seen.has(fingerprint) || seen.size >= MOST_CRASHES) return;
    seen.add(fingerprint);
    const at = Math.round(state.getState().workspace?.clock.now() ?? Date.now());
    const report = { ...trace, ...app, source, at, version: coerce(app.version)?.version ?? '0.0.0' };
    // The earliest are kept, as later crashes tend to follow from them.
    await amend((all) => [...all, report].slice(0, MOST_CRASHES)).then(send, noop);
  };
}
