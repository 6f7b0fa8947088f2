import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/context/toast';
import { dialLink } from '@/domain/inventory/dial';
import type { InventoryItem } from '@/domain/records/shelter';

/** Opens the dialler, which needs no data connection. Without a number it draws nothing. */
export function CallButton({ item, compact }: { item: Pick<InventoryItem, 'name' | 'phone'>; compact?: boolean }) {
  const toast = useToast();
  const link = dialLink(item.phone);
  if (!link) return null;
  const call = () =>
    Linking.openURL(link).catch(() => toast({ message: `This device cannot call. Dial ${item.phone}.`, tone: 'bad' }));
  return compact ? (
    <IconButton icon="phone" variant="outlined" label={`Call ${item.name}`} onPress={call} />
  ) : (
    <Button icon="phone" variant="outlined" label="Call" onPress={call} />
  );
}
