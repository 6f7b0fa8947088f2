import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Rows } from './Rows';

interface Props<T> {
  items: readonly T[];
  /** Gives a Row with a key. */
  renderItem(item: T): ReactElement;
  first?: number;
}

const STEP = 30;

/** Rows inside something that scrolls already. It draws the first few, and more on request. */
export function ShortList<T>({ items, renderItem, first = 5 }: Props<T>) {
  const [count, setCount] = useState(first);
  const more = Math.min(STEP, items.length - count);
  return (
    <>
      <Rows>{items.slice(0, count).map(renderItem)}</Rows>
      {more > 0 && <Button variant="plain" label={`Show ${more} more`} onPress={() => setCount(count + STEP)} />}
    </>
  );
}
