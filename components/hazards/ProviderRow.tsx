import { Row, type RowProps } from '@/components/ui/Row';
import { useRecord } from '@/hooks/use-records';
import { routeLook } from './looks';

export function ProviderRow({ providerId, detail, ...row }: { providerId: string } & Partial<RowProps>) {
  const provider = useRecord('providers', providerId);
  const { icon, label } = routeLook(provider);
  return (
    <Row icon={icon} title={provider?.name ?? 'A provider who is no longer listed'} detail={detail ?? label} {...row} />
  );
}
