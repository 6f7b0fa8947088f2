import { upperFirst } from 'es-toolkit';
import { PlaceBadge } from '@/components/places/PlaceBadge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DETAIL_OF } from '@/constants/map';
import { floating } from '@/constants/theme';
import { counted, dotted } from '@/domain/format';
import { away } from '@/domain/places/words';
import type { Position } from '@/domain/records/fields';
import { useBackKey } from '@/hooks/use-back-key';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import type { Place } from '@/services/map/place';
import { iconOf } from './place-markers';

interface Props {
  place: Place;
  here: Position | null;
  onHeight(height: number): void;
  onClose(): void;
}

export function PreviewCard({ place, here, onHeight, onClose }: Props) {
  const go = useGo();
  const format = useFormat();
  const { kind, id, name, tone, position, photos, news } = place;
  useBackKey(onClose);
  const facts = dotted(
    away(here, position, format),
    photos > 0 && counted(photos, 'photo'),
    `${news.verb} ${format.ago(news.at)}`,
  );
  return (
    <Card
      role="group"
      aria-label={`Preview of ${name}`}
      aria-live="polite"
      onAccessibilityEscape={onClose}
      style={floating(usePalette())}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}
    >
      <Inline gap="medium">
        <IconSquare icon={iconOf(place)} tone={tone} />
        <Stack fill gap="none">
          <Inline>
            <Text role="heading" variant="section" numberOfLines={2} style={{ flex: 1 }}>
              {name}
            </Text>
            <PlaceBadge place={place} />
          </Inline>
          <Text variant="secondary">{upperFirst(facts)}</Text>
        </Stack>
      </Inline>
      <ButtonRow>
        {position && (
          <Button
            variant="outlined"
            icon="directions"
            label="Directions"
            onPress={() => go.to('Directions', { kind, id })}
          />
        )}
        <Button label="Open" onPress={() => go.to(DETAIL_OF[kind], { id })} />
      </ButtonRow>
    </Card>
  );
}
