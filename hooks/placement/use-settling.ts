import { useEffect, useState } from 'react';

/** How long something that has just slid under a thumb takes no taps, in milliseconds. */
const SETTLING = 700;

/** Follows `value` once it has held still for a moment. */
export function useSettled<T>(value: T, initial = value) {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), SETTLING);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return settled;
}

/** True for a moment after rows have moved, so that a tap meant for one person cannot land on the next. */
export function useRowsMoved(rows: readonly { id: string }[]) {
  const order = rows.map(({ id }) => `${id} `).join('');
  const [{ drawn, moves }, setSeen] = useState({ drawn: order, moves: 0 });
  // Rows added at the end move nothing.
  if (order !== drawn) setSeen({ drawn: order, moves: order.startsWith(drawn) ? moves : moves + 1 });
  return useSettled(moves) !== moves;
}
