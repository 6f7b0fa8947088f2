import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tint } from '@/constants/theme';
import { CHARTED_MONTHS, type UseChart } from '@/domain/clients/service-use';
import { numeral } from '@/domain/format';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';

const BAR = { tallest: 64, shortest: 3 };

/** `current` is false while the figures come from this phone alone. */
export const inAll = (total: number, current: boolean) => `${numeral(total)} ${current ? 'in all' : 'on this phone'}`;

export function ServiceChart({ bars, types, current }: UseChart & { current: boolean }) {
  const { primary, line } = usePalette();
  const format = useFormat();
  const most = Math.max(1, ...bars.map(({ total }) => total));
  return (
    <Card>
      <Inline style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">Last {CHARTED_MONTHS} months</Text>
        <Text variant="label" colour="muted">
          {inAll(
            sumBy(bars, ({ total }) => total),
            current,
          )}
        </Text>
      </Inline>
      <Inline
        accessible
        role="img"
        aria-label={bars.map(({ month, total }) => `${format.month(month)}: ${total}`).join(', ')}
        style={{ alignItems: 'flex-end' }}
      >
        {bars.map(({ month, total }, index) => (
          <Stack key={month} fill gap="hair">
            <Text variant="badge" centred colour={total > 0 ? 'ink' : 'muted'} numberOfLines={1} adjustsFontSizeToFit>
              {numeral(total)}
            </Text>
            <View
              style={{
                height: Math.max(BAR.shortest, (BAR.tallest * total) / most),
                borderRadius: 6,
                backgroundColor: total === 0 ? line : tint(primary, index === bars.length - 1 ? 1 : 0.6),
              }}
            />
            <Text variant="secondary" centred numberOfLines={1} adjustsFontSizeToFit>
              {formatDate(parseISO(month), 'MMM')}
            </Text>
          </Stack>
        ))}
      </Inline>
      {types.length > 0 && (
        <Inline wrap gap="hair">
          {types.map(([type, total]) => (
            <Badge key={type} label={`${type} × ${numeral(total)}`} />
          ))}
        </Inline>
      )}
    </Card>
  );
}
