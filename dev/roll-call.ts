import { onDocumentCreated } from 'firebase-functions/firestore';
import { REGION } from './project';
import { TEST_REGION } from './sample/environments';

/** The emulator runs triggers one at a time, in the order of their writes. So this one answers for all before it. */
export const rollCall = onDocumentCreated(
  { document: 'rollCalls/{id}', database: TEST_REGION.id, region: REGION },
  ({ data }) => data?.ref.delete(),
);
