import { OwnRecord } from '@/components/forms/OwnRecord';
import { SiteForm } from '@/components/places/SiteForm';
import type { ScreenProps } from '@/constants/routes';
import type { Encampment } from '@/domain/records/places';
import { creation, edit } from '@/domain/sync/changes';
import { useSiteForm } from '@/hooks/places/use-site-form';

function CampForm({ camp }: { camp?: Encampment }) {
  const form = useSiteForm('encampments', camp, (id, fields) =>
    camp ? edit('encampments', camp, fields) : creation('encampments', id, fields),
  );
  return <SiteForm form={form} />;
}

export const EncampmentFormScreen = ({ route: { params } }: ScreenProps<'EncampmentForm'>) =>
  params?.id ? (
    <OwnRecord kind="encampments" id={params.id}>
      {(camp) => <CampForm camp={camp} />}
    </OwnRecord>
  ) : (
    <CampForm />
  );
