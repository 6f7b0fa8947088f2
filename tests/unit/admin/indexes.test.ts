// The emulator answers any query. A deployed project refuses one that lacks its index.
import { readdirSync, readFileSync } from 'node:fs';
import { uniq } from 'es-toolkit';
import ts from 'typescript';
import { QUERIES } from '@/domain/sync/queries';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';

/** Every chain of `.where` and `.orderBy` in a file, followed back through the constants that it starts from. */
function queriesIn(file: string) {
  const constants = new Map();
  const queries = [];
  function chainOf(node) {
    if (ts.isIdentifier(node) && constants.has(node.text)) return constants.get(node.text);
    if (!ts.isCallExpression(node) || !ts.isPropertyAccessExpression(node.expression)) return [];
    const given = node.arguments.map((argument) => (ts.isStringLiteral(argument) ? argument.text : undefined));
    return [...chainOf(node.expression.expression), [node.expression.name.text, ...given]];
  }
  function visit(node) {
    if (ts.isVariableDeclaration(node) && node.initializer) constants.set(node.name.text, chainOf(node.initializer));
    const chain = ts.isCallExpression(node) ? chainOf(node) : [];
    const clauses = chain.filter(([method]) => method === 'where' || method === 'orderBy');
    if (clauses.length === 0) return ts.forEachChild(node, visit);
    const isEquality = ([, , operator]) => ['==', 'in', 'array-contains'].includes(operator);
    queries.push({
      name: file,
      kind: chain.findLast(([method]) => method === 'collection')?.[1],
      equal: clauses.filter(isEquality).map(([, field]) => field),
      sorted: uniq(
        clauses
          .filter((clause) => !isEquality(clause))
          .map(([, field, order]) => `${field} ${order === 'desc' ? 'DESCENDING' : 'ASCENDING'}`),
      ),
    });
  }
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest));
  return queries;
}

const SERVER = ['functions/src', 'admin'].flatMap((folder) =>
  readdirSync(folder, { recursive: true }).flatMap((name) =>
    name.endsWith('.ts') ? queriesIn(`${folder}/${name}`) : [],
  ),
);

const APP = Object.entries(QUERIES).map(([name, make]) => {
  const { kind, where, newest } = make('a', 'b');
  // A chat's channel is its path, not a filter.
  return {
    name,
    kind,
    equal: kind === 'messages' ? [] : Object.keys(where),
    sorted: newest ? [`${newest} DESCENDING`] : [],
  };
});

const ALL = [...APP, ...SERVER];

test('the search finds the server’s queries', () => {
  expect(SERVER).toContainEqual(expect.objectContaining({ kind: 'reservations', equal: ['inventoryId', 'state'] }));
});

test('each query that needs a composite index has one, and no index is spare', () => {
  const needed = ALL.filter(({ equal, sorted }) => sorted.length > 0 && equal.length + sorted.length > 1).map(
    ({ kind, equal, sorted }) => `${kind}: ${[...equal.map((field) => `${field} ASCENDING`), ...sorted]}`,
  );
  const declared = indexes.map(
    ({ collectionGroup, fields }) =>
      `${collectionGroup}: ${fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`)}`,
  );
  expect(declared.sort()).toEqual(uniq(needed).sort());
});

test('no query, and no replica, relies on a field whose own index is turned off', () => {
  const override = (kind, field) =>
    fieldOverrides.find((one) => one.collectionGroup === kind && one.fieldPath === field);
  const replicas = fieldOverrides.map(({ collectionGroup: kind }) => ({ kind, equal: [], sorted: ['updatedAt'] }));
  const unindexed = [...ALL, ...replicas].filter(({ kind, equal, sorted }) =>
    [...equal, ...sorted].some(
      (field) => (override(kind, field?.split(' ')[0]) ?? override(kind, '*'))?.indexes.length === 0,
    ),
  );
  expect(unindexed).toEqual([]);
});
