import { seenAt } from '@/domain/clients/name-index';
import { fold } from '@/domain/search-text';

const NO_MATCH = 3;

function goesOn(word: string, inWord: number, typed: string, inTyped: number) {
  if (word.length - inWord < typed.length - inTyped) return false;
  while (inTyped < typed.length) if (word[inWord++] !== typed[inTyped++]) return false;
  return true;
}

/** Whether `word` begins with something one edit or swap away from `typed`. */
function beginsNear(word: string, typed: string) {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at++;
  return (
    goesOn(word, at + 1, typed, at + 1) ||
    goesOn(word, at + 1, typed, at) ||
    goesOn(word, at, typed, at + 1) ||
    (word[at] === typed[at + 1] && word[at + 1] === typed[at] && goesOn(word, at + 2, typed, at + 2))
  );
}

function readings(text: string) {
  const words = fold(text).split(' ').filter(Boolean);
  return words.length > 1 ? [words, [words.join('')]] : [words];
}

/** The plain way to search, as forgiving as the index: fold every name once, then check them all at each keystroke. */
export function scanNames(clients) {
  const folded = clients.map((client) => ({
    client,
    at: seenAt(client),
    words: [client.firstName, client.alias].flatMap(readings).flatMap((words) => words.map((word) => `${word} `)),
  }));

  function rank(words, reading) {
    let worst = 0;
    for (const { start, whole, loose } of reading) {
      let best = NO_MATCH;
      for (const word of words)
        best = Math.min(
          best,
          word === whole ? 0 : word.startsWith(start) ? 1 : loose && beginsNear(word, loose) ? 2 : NO_MATCH,
        );
      worst = Math.max(worst, best);
      if (worst === NO_MATCH) break;
    }
    return worst;
  }

  return (typed: string, limit: number) => {
    const wanted = readings(typed).map((words) =>
      words.map((start) => ({
        start,
        whole: `${start} `,
        loose: start.length >= 5 ? start : start.length >= 3 && `${start} `,
      })),
    );
    const hits = [];
    for (const { client, at, words } of folded) {
      let best = NO_MATCH;
      for (const reading of wanted) best = Math.min(best, rank(words, reading));
      if (best < NO_MATCH) hits.push({ client, best, at });
    }
    return hits
      .sort((a, b) => a.best - b.best || b.at - a.at)
      .slice(0, limit)
      .map(({ client }) => client);
  };
}
