// Weakens each condition in firestore.rules in turn, and names any that no test would miss.
import { readFileSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { LOOPBACK, PORTS } from '@/dev/local';
import { PROJECT_ID } from '@/dev/project';
import { ENVIRONMENTS } from '@/dev/sample/environments';
import { storeEnvironment } from '@/dev/sample/store';
import { emptyDatabase } from '@/tests/support/region';
import { isAllowed, prepare } from './attempts';
import { WHAT } from './what';
import { WHO } from './who';

const LINES = readFileSync('firestore.rules', 'utf8').split('\n');
// The rules keep to one condition a line. Two functions return a path and the data instead.
const CONDITION = /(?<=^\s*(?:return|&&|allow .*?: if) )(?!\/|request.resource.data;).*[^;[](?=;?$)/;
// Left out: a save's membership, which its Activity needs too, and a rule that bites only outside `(default)`.
const OUT_OF_REACH = /function isSave|match \/environments/;
const ATTEMPTS = [...WHAT, ...WHO];

async function install(lines: string[]) {
  const body = JSON.stringify({ rules: { files: [{ name: 'firestore.rules', content: lines.join('\n') }] } });
  const response = await fetch(
    `http://${LOOPBACK}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: 'PUT', body },
  );
  if (!response.ok) throw new Error(await response.text());
}

async function firstLetThrough(index: number) {
  const block = LINES.slice(0, index).findLast((line) => line.includes('match /'));
  const likeliestFirst = sortBy(ATTEMPTS, [
    ({ collection }) => !block.includes(`/${collection.split('/')[0]}/`),
    ({ name }) => /bare|delete/.test(name),
  ]);
  for (const attempt of likeliestFirst) if (!attempt.allowed && (await isAllowed(attempt))) return attempt;
  return null;
}

async function main() {
  const opens = (index) => LINES.slice(0, index).findLast((line) => !line.includes('let '));
  const conditions = [...LINES.entries()].filter(
    ([index, line]) => CONDITION.test(line) && !OUT_OF_REACH.test(opens(index)),
  );
  let unnoticed = 0;
  for (const [index, line] of conditions) {
    await Promise.all([install(LINES.with(index, line.replace(CONDITION, 'true'))), prepare(ATTEMPTS)]);
    const caught = await firstLetThrough(index);
    if (!caught) unnoticed++;
    console.log(
      `line ${index + 1}: ${caught ? `caught by ${caught.collection}, ${caught.name}` : `UNNOTICED ${line.trim()}`}`,
    );
  }
  console.log(
    `${conditions.length - unnoticed} of ${conditions.length} weakened conditions fail one of ${ATTEMPTS.length} checks.`,
  );
  process.exitCode = unnoticed > 0 ? 1 : 0;
}

void main().finally(async () => {
  await emptyDatabase('(default)');
  await Promise.all([install(LINES), ...ENVIRONMENTS.map(storeEnvironment)]);
});
