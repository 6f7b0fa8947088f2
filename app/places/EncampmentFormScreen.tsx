import { OwnerOnly } from '@/components/places/OwnerOnly';
import { SiteForm } from '@/components/places/SiteForm';
import type { ScreenProps } from '@/constants/routes';
import { creation, edit } from '@/domain/changes';
import { useSiteForm } from '@/hooks/places/use-site-form';

function CampForm({ id }: { id?: string }) {
  const form = useSiteForm('encampments', id, (newId, fields, opened) =>
    opened ? edit('encampments', opened, fields) : creation('encampments', newId, fields),
  );
  return <SiteForm form={form} />;
}

export const EncampmentFormScreen = ({ route: { params } }: ScreenProps<'EncampmentForm'>) => (
  <OwnerOnly kind="encampments" id={params?.id}>
    <CampForm id={params?.id} />
  </OwnerOnly>
);
