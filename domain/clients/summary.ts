import { upperFirst } from 'es-toolkit';
import { dotted, type Format } from '@/domain/format';
import type { Client } from '@/domain/records/people';

/** "Born 1979 · seen 20 min ago". */
export const bornAndSeen = ({ birthYear, lastSeen }: Client, format: Format) =>
  upperFirst(dotted(birthYear !== null && `born ${birthYear}`, lastSeen && `seen ${format.ago(lastSeen.at)}`));
