import { upperFirst } from 'es-toolkit';
import { iconOf } from '@/components/map/place-markers';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { dotted } from '@/domain/format';
import type { PinKey } from '@/domain/map/pin-tree';
import { away } from '@/domain/places/words';
import type { Position } from '@/domain/records/fields';
import { usePlace } from '@/hooks/places/use-place';
import { useFormat } from '@/hooks/use-format';
import { PlaceBadge } from './PlaceBadge';

interface Props extends PinKey {
  /** Where to measure its distance from. */
  from?: Position | null;
  onPress(): void;
  onUnlink?(): void;
}

/** A client, a camp or an incident in a list. */
export function PlaceRow({ kind, id, from, onPress, onUnlink }: Props) {
  const place = usePlace(kind, id);
  const format = useFormat();
  if (!place) return null;
  const { name, label, tone, position, news, status, sync } = place;
  const facts = dotted(
    away(from, position, format),
    kind === 'incidents' && label !== name && label,
    kind === 'incidents' ? format.moment(news.at) : `${news.verb} ${format.ago(news.at)}`,
  );
  return (
    <Row
      title={name}
      detail={upperFirst(facts)}
      icon={iconOf(place)}
      tone={tone}
      stripe={tone}
      trailing={(sync || status) && !onUnlink && <PlaceBadge place={place} />}
      action={
        onUnlink && <IconButton icon="link-variant-off" label={`Unlink ${name}`} colour="muted" onPress={onUnlink} />
      }
      onPress={onPress}
    />
  );
}
