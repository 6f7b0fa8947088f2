import { upperFirst } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/context/toast';
import { coordinates, dotted } from '@/domain/format';
import { precision } from '@/domain/places/words';
import type { Position } from '@/domain/records/fields';
import { useFormat } from '@/hooks/use-format';
import { useTask } from '@/hooks/use-task';

interface Props {
  position: Position;
  accuracy?: number | null;
  /** When the position was taken, such as "added 3 Jan". */
  when?: string;
}

export function Coordinates({ position, accuracy, when }: Props) {
  const format = useFormat();
  const toast = useToast();
  const { run: copy } = useTask(async () => {
    const copied = await setStringAsync(coordinates(position));
    toast(copied ? { message: 'Coordinates copied' } : { message: 'The coordinates could not be copied', tone: 'bad' });
  });
  return (
    <Row
      icon="crosshairs-gps"
      title={coordinates(position)}
      detail={upperFirst(dotted(accuracy !== undefined && precision(accuracy, format), when))}
      action={<IconButton icon="content-copy" label="Copy coordinates" colour="muted" onPress={copy} />}
    />
  );
}
