/** Lets each key through `most` times in each period, by the `now` that it is given. */
export function allowance(most: number, period: number) {
  const used = new Map<string, number>();
  let since = -Infinity;
  return (key: string, now: number) => {
    if (now - since >= period) {
      used.clear();
      since = now;
    }
    const count = (used.get(key) ?? 0) + 1;
    used.set(key, count);
    return count <= most;
  };
}
