import { getAuth } from 'firebase-admin/auth';
import { onRequest, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { PHOTO_SIZES } from '@/domain/media/photos';
import { id } from '@/domain/records/fields';
import { Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '@/domain/sync/changes';
import { toHttpsError } from '@/functions/src/platform/callable';
import { adminApp, databaseOf, environmentOf } from '@/functions/src/platform/databases';
import { REGION } from '@/functions/src/platform/deployment';
import { requireMember } from '@/functions/src/platform/membership';
import { readMedia } from './store';
import { takeDown } from './take-down';
import { receivePart } from './upload';

const address = z.tuple([id, id], 'Ask for /{environment}/{key}');
const photoSize = z.enum(PHOTO_SIZES).default('whole');
const byteCount = z
  .string()
  .regex(/^\d{1,15}$/, 'Upload-Offset and Upload-Length are counts of bytes')
  .transform(Number);

function credentialsOf(request: Request) {
  const token = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  return getAuth(adminApp())
    .verifyIdToken(token)
    .catch((error: { code?: string }) => {
      throw error.code === 'auth/internal-error' ? error : new Refusal('signed-out', 'Sign in to continue');
    });
}

async function answer(request: Request): Promise<Buffer | { received: number }> {
  const credentials = await credentialsOf(request);
  const [environmentId, key] = parseOrRefuse(address, request.path.split('/').slice(-2));
  const user = await requireMember((await environmentOf(environmentId)).id, credentials);
  const db = databaseOf(environmentId);

  switch (request.method) {
    case 'GET': {
      const jpeg = await readMedia(db, key, parseOrRefuse(photoSize, request.query.size));
      if (!jpeg) throw new Refusal('not-found', 'There is no such photo.');
      return jpeg;
    }
    case 'PUT': {
      const bytes = request.rawBody ?? Buffer.alloc(0);
      const offset = parseOrRefuse(byteCount.default(0), request.get('Upload-Offset'));
      const length = parseOrRefuse(byteCount.default(bytes.length), request.get('Upload-Length'));
      return { received: await receivePart(db, { key, ownerId: user.id, bytes, offset, length }) };
    }
    case 'DELETE':
      await takeDown(db, key, user);
      return { received: 0 };
    default:
      throw new Refusal('invalid', 'Use GET, PUT or DELETE.');
  }
}

/** `/{environment}/{key}`, for active members of that environment. Not a callable, since base64 would add a third. */
export const media = onRequest(
  { region: REGION, cors: true, memory: '1GiB', concurrency: 16, maxInstances: 20, timeoutSeconds: 120 },
  async (request, response) => {
    // A phone's HTTP cache is not sealed.
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
      const body = await answer(request);
      response.type(Buffer.isBuffer(body) ? 'jpeg' : 'json').send(body);
    } catch (error) {
      const refused = error instanceof Refusal ? toHttpsError(error) : null;
      if (!refused) logger.error('A media request failed', error);
      response.status(refused?.httpErrorCode.status ?? 500).json(refused?.details ?? {});
    }
  },
);
