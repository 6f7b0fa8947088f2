import type { Entry } from '@/domain/sync/changes';
import type { Workspace } from '@/services/workspace';

/** Carries one kind of entry to the server. */
export interface Courier {
  /** Entries in one lane go in order, and no lane waits for another. */
  lane: 'records' | 'chat' | 'photos';
  /** Retries while online before the entry is shown as failed. Without it, the courier never gives up. */
  maxRetries?: number;
  /**
   * Must be harmless to repeat. Throws a Refusal for a final "no", and anything else to be tried again.
   * Resolves with the stored document's id where the server chose it. The signal fires if the entry is discarded.
   */
  send(workspace: Workspace, entry: Entry, signal: AbortSignal): Promise<string | void>;
}
