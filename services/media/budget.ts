/** A map with a limit on its values' total weight. The longest unused are dropped to stay within it. */
export function withinBudget<T>(budget: number, weigh: (value: T) => number, onDrop?: (value: T) => unknown) {
  const values = new Map<string, T>();
  let total = 0;

  function drop(name: string) {
    const value = values.get(name);
    if (value === undefined) return;
    values.delete(name);
    total -= weigh(value);
    onDrop?.(value);
  }

  return {
    drop,
    get(name: string) {
      const value = values.get(name);
      if (value !== undefined && values.delete(name)) values.set(name, value);
      return value;
    },
    set(name: string, value: T) {
      drop(name);
      values.set(name, value);
      total += weigh(value);
      for (const oldest of values.keys()) {
        if (total <= budget) break;
        drop(oldest);
      }
    },
  };
}
