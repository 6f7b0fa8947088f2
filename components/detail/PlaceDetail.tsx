import type { ReactNode } from 'react';
import { RecordPhotos } from '@/components/media/RecordPhotos';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Layout';
import { Rows } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { KIND_LOOKS } from '@/constants/icons';
import { useWorkspace } from '@/context/session';
import { dotted } from '@/domain/format';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { placeOf, type Mapped } from '@/services/map/place';
import { Coordinates } from './Coordinates';

// The header may cut a longer name short, so it is also written out in full.
const HEADER_CHARACTERS = 28;
const FORM_OF = { clients: 'ClientForm', encampments: 'EncampmentForm', incidents: 'IncidentForm' } as const;

interface Props {
  record: Mapped;
  /** When its position was taken. */
  when?: string;
  /** Beside Directions. */
  buttons: ButtonProps[];
  /** A Row above the coordinates. */
  fact?: ReactNode;
  footer?: ReactNode;
  /** Linked records. */
  children: ReactNode;
}

/** The detail screen of a client, a camp or an incident. */
export function PlaceDetail({ record, when, buttons, fact, footer, children }: Props) {
  const go = useGo();
  const format = useFormat();
  const isMine = useWorkspace().userId === record.ownerId;
  const { kind, id, name, position, accuracy, status, news, sync } = placeOf(record, useRecords('incidentTypes'));
  const { label } = KIND_LOOKS[kind];
  const showOnMap = () => go.backTo('Tabs', { screen: 'Map', params: { kind, id } });
  return (
    <Screen
      title={name}
      subtitle={dotted(label, status ?? `${news.verb} ${format.ago(news.at)}`)}
      footer={footer}
      actions={
        <Inline>
          {position && (
            <IconButton variant="outlined" icon="map-marker-radius-outline" label="Show on map" onPress={showOnMap} />
          )}
          {isMine && (
            <IconButton
              variant="outlined"
              icon="pencil"
              label={`Edit ${label.toLowerCase()}`}
              onPress={() => go.to(FORM_OF[kind], { id })}
            />
          )}
        </Inline>
      }
    >
      {sync && (
        <Inline>
          <SyncBadge sync={sync} />
          <Text variant="secondary">Saved on this phone</Text>
        </Inline>
      )}
      <RecordPhotos parentKind={kind} parentId={id} />
      {name.length > HEADER_CHARACTERS && <Text variant="strong">{name}</Text>}
      {record.description ? <Text selectable>{record.description}</Text> : null}
      <ButtonRow>
        {position && <Button icon="directions" label="Directions" onPress={() => go.to('Directions', { kind, id })} />}
        {buttons.map((button) => (
          <Button key={button.label} variant="outlined" {...button} />
        ))}
      </ButtonRow>
      <Rows>
        {fact}
        {position && <Coordinates position={position} accuracy={accuracy} when={when} />}
      </Rows>
      {children}
    </Screen>
  );
}
