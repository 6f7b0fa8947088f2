import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { RADIUS, tint } from '@/constants/theme';
import { WEEKDAYS, type Hours } from '@/domain/hours';
import { describeWeekday, spansWithin, WEEK } from '@/domain/inventory/week';
import { DAY_MINUTES, localTime } from '@/domain/local-time';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';

const across = (minutes: number) => `${(minutes / DAY_MINUTES) * 100}%` as const;

/** Gives a column's cells the width of the widest, which keeps the bars between them on one scale. */
function useColumn() {
  const [minWidth, setMinWidth] = useState(0);
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width } = nativeEvent.layout;
    // Rounding to pixels must not widen it again and again.
    setMinWidth((widest) => (width > widest + 1 ? width : widest));
  }
  return { onLayout, style: { minWidth, maxWidth: '55%' } } as const;
}

/** A bar from midnight to midnight for each day, with the same hours in words beside it. */
export function HoursChart({ hours }: { hours: Hours }) {
  const { primary, line, lamp, card } = usePalette();
  const { clock } = useFormat();
  const { now, timezone } = useNow();
  const names = useColumn();
  const words = useColumn();
  if (!hours) {
    return (
      <Rows>
        <Row icon="clock-outline" tone="muted" title="Hours not listed" detail="Check before you set out." />
      </Rows>
    );
  }

  const local = localTime(now, timezone);
  const days = WEEK.map((weekday) => ({ weekday, periods: describeWeekday(hours, weekday, clock).split(', ') }));
  return (
    <Card gap="small">
      {days.map(({ weekday, periods }) => {
        const today = weekday === local.weekday;
        const variant = today ? 'label' : 'secondary';
        const backgroundColor = today ? primary : tint(primary, 0.4);
        const spoken = `${WEEKDAYS[weekday]}${today ? ', today' : ''}: ${periods.join(' and ')}`;
        return (
          <Inline key={weekday} accessible role="img" aria-label={spoken}>
            <View {...names}>
              <Text variant={variant}>{WEEKDAYS[weekday].slice(0, 3)}</Text>
            </View>
            <View style={styles.day}>
              <View style={[styles.track, { backgroundColor: tint(line, 0.6) }]}>
                {spansWithin(hours, weekday).map(({ start, end }) => (
                  <View
                    key={start}
                    style={[styles.span, { backgroundColor, left: across(start), width: across(end - start) }]}
                  />
                ))}
              </View>
              {today && (
                <View style={[styles.now, { left: across(local.minutes), backgroundColor: lamp, borderColor: card }]} />
              )}
            </View>
            <View {...words}>
              <Text variant={variant} style={styles.words}>
                {periods.join('\n')}
              </Text>
            </View>
          </Inline>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, justifyContent: 'center' },
  track: { height: 10, borderRadius: RADIUS.round, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0 },
  now: { position: 'absolute', width: 7, height: 22, marginLeft: -3.5, borderWidth: 1, borderRadius: RADIUS.round },
  words: { textAlign: 'right' },
});
