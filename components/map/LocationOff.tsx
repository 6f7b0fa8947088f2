import { Notice } from '@/components/ui/Notice';

export const LocationOff = ({ onPress }: { onPress(): void }) => (
  <Notice
    tone="waiting"
    icon="crosshairs-off"
    title="Location off — positions must be placed manually"
    onPress={onPress}
  />
);
