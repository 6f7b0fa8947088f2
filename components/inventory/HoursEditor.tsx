import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChooseOne } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { findOverlap, WEEKDAYS, type Hours, type HoursRow } from '@/domain/hours';
import { describeWeekday, everyDay, periodsOn, WEEK, withDay, type Weekday } from '@/domain/inventory/week';
import { useFormat } from '@/hooks/use-format';
import { DayEditor } from './DayEditor';

const LISTED = [
  { value: true, label: 'Listed' },
  { value: false, label: 'Not listed' },
];

interface Props {
  label: string;
  value: Hours;
  onChange(hours: Hours): void;
  error?: string;
}

export function HoursEditor({ label, value: hours, onChange, error }: Props) {
  const { clock } = useFormat();
  const [openDay, setOpenDay] = useState<Weekday | null>(hours ? null : WEEK[0]);
  // A slip onto "Not listed" must not cost a week of typing.
  const [setAside, putAside] = useState<HoursRow[]>([]);
  const clash = (hours && findOverlap(hours)) ?? [];
  const clashDays = clash.map(({ weekday }) => weekday);
  const explainedOn = clashDays.find((weekday) => weekday === openDay) ?? clashDays[0];

  function list(listed: boolean) {
    if (hours) putAside(hours);
    onChange(listed ? (hours ?? setAside) : null);
  }

  return (
    <>
      <ChooseOne
        label={label}
        options={LISTED}
        value={hours !== null}
        onChange={list}
        error={clash.length > 0 ? undefined : error}
      />
      {hours && (
        <Rows>
          {WEEK.map((weekday) => {
            const [day, periods, expanded] = [WEEKDAYS[weekday], periodsOn(hours, weekday), weekday === openDay];
            const words = describeWeekday(hours, weekday, clock);
            return (
              <View key={weekday}>
                <Touchable
                  aria-label={`${day}: ${words}`}
                  aria-expanded={expanded}
                  onPress={() => setOpenDay(expanded ? null : weekday)}
                  style={styles.day}
                >
                  <Text variant="strong">{day}</Text>
                  <Text colour={clashDays.includes(weekday) ? 'bad' : 'muted'} style={styles.words}>
                    {words.replaceAll(', ', '\n')}
                  </Text>
                  <Icon name={expanded ? 'chevron-up' : 'chevron-down'} colour="muted" />
                </Touchable>
                {expanded && (
                  <DayEditor
                    day={day}
                    periods={periods}
                    onChange={(changed) => onChange(withDay(hours, weekday, changed))}
                    onCopy={() => {
                      onChange(everyDay(periods));
                      setOpenDay(null);
                    }}
                  />
                )}
                {weekday === explainedOn && (
                  <Text role="alert" variant="label" colour="bad" style={styles.clash}>
                    {clash
                      .map((row) => `${WEEKDAYS[row.weekday]} ${clock(row.open)}–${clock(row.close)}`)
                      .join(' overlaps ')}
                  </Text>
                )}
              </View>
            );
          })}
        </Rows>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, padding: SPACE.medium },
  words: { flex: 1, textAlign: 'right' },
  clash: { padding: SPACE.medium, paddingTop: 0 },
});
