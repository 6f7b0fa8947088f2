import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, resting } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { edgeOf, fillOf } from './style-for';

/** One row's slice of a shared card, so that a long list can draw the card a row at a time. */
export function RowSlice({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
  const { card, line } = usePalette();
  return (
    <View style={[fillOf(card), edgeOf(line), first ? styles.first : styles.later, last && styles.last]}>
      {children}
    </View>
  );
}

/** A few rows in one card. A list that can grow long belongs in List. */
export function Rows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[{ borderRadius: RADIUS.card }, resting(usePalette())]}>
      {rows.map((row, index) => (
        <RowSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </RowSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, overflow: 'hidden' },
  later: { borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, overflow: 'hidden' },
});
