import { clamp } from 'es-toolkit';
import { CHUNK_BYTES } from '@/domain/media/photos';
import { Refusal } from '@/domain/refusal';
import { orGiveUp, Unreachable } from '@/services/failures';
import type { MediaStore } from '@/services/media/media-store';
import { perWorkspace } from '@/services/per-workspace';

const FIRST_PART = 128 * 1024;
const SMALLEST_PART = 16 * 1024;
/** Parts are sized to take about this long, which bounds what a dropped link can waste. */
const PART_TIME = 4_000;
const PART_TIMEOUT = 30_000;

async function answerTo(request: Promise<Response>) {
  const answer = (await request.then((response) => response.json()).catch((cause: unknown) => ({ cause }))) as {
    received?: number;
    reason?: string;
    message?: string;
    cause?: unknown;
  };
  if (answer.reason) throw new Refusal(answer.reason, String(answer.message));
  // Such as a gateway's error page, or a Wi-Fi network's own sign-in page.
  if (answer.received === undefined) throw new Unreachable(answer.cause);
  return answer.received;
}

/**
 * Reaches the `media` function. A photo goes in parts, so that it resumes after a cut or a restart. Progress is
 * what the server confirms: fetch reports none, and XMLHttpRequest counts bytes that have not left the phone.
 */
export const mediaStoreOf = perWorkspace(({ server }): MediaStore => {
  const addressOf = (key: string) => `${server.functionsUrl}/media/${server.environmentId}/${key}`;
  const credentials = async () => ({ Authorization: `Bearer ${await server.idToken()}` });
  let partSize = FIRST_PART;

  function ask(key: string, { headers, signal, ...request }: RequestInit) {
    const stop = new AbortController();
    const sent = credentials().then((bearer) =>
      fetch(addressOf(key), { ...request, headers: { ...bearer, ...headers }, signal: stop.signal }),
    );
    return orGiveUp(answerTo(sent), PART_TIMEOUT, signal ?? undefined).finally(() => stop.abort());
  }

  return {
    async upload(file, key, { signal, onProgress } = {}) {
      let offset = 0;
      let advancing = false;
      do {
        if (signal?.aborted) throw new Unreachable();
        const body = file.slice(offset, offset + partSize);
        const headers = {
          'Content-Type': 'application/octet-stream',
          'Upload-Length': String(file.length),
          'Upload-Offset': String(offset),
        };
        const started = performance.now();
        const elapsed = () => Math.max(1, performance.now() - started);
        try {
          offset = await ask(key, { method: 'PUT', headers, body, signal });
        } catch (error) {
          // A link that stumbles or slows down has not failed until it cannot carry the smallest part.
          const wasTooBig = elapsed() > PART_TIME && body.length > SMALLEST_PART;
          if (error instanceof Refusal || !(advancing || wasTooBig)) throw error;
          [partSize, advancing] = [SMALLEST_PART, false];
          continue;
        }
        advancing = true;
        onProgress?.(offset / file.length);
        // A short last part that went quickly says nothing about the link.
        if (body.length === partSize || elapsed() > PART_TIME)
          partSize = clamp(Math.round((body.length * PART_TIME) / elapsed()), SMALLEST_PART, CHUNK_BYTES);
      } while (offset < file.length);
    },
    urlFor: async (key, size = 'whole') => ({ url: `${addressOf(key)}?size=${size}`, headers: await credentials() }),
    remove: async (key) => void (await ask(key, { method: 'DELETE' })),
  };
});
