import { OwnerOnly } from '@/components/places/OwnerOnly';
import { SiteForm } from '@/components/places/SiteForm';
import { TypeField } from '@/components/places/TypeField';
import type { ScreenProps } from '@/constants/routes';
import { incidentChange } from '@/domain/site-forms';
import { useSiteForm } from '@/hooks/places/use-site-form';
import { useRecord, useRecords } from '@/hooks/use-records';

// The type is a param and no part of the draft, so an old draft cannot overrule the card that was just tapped.
function IncidentForm({ route: { params }, navigation }: ScreenProps<'IncidentForm'>) {
  const types = useRecords('incidentTypes');
  const saved = useRecord('incidents', params?.id);
  const typeId = params?.typeId ?? saved?.typeId ?? '';
  const form = useSiteForm('incidents', params?.id, (id, fields, opened) =>
    incidentChange(id, { ...fields, typeId }, types, opened),
  );
  return (
    <SiteForm form={form}>
      <TypeField value={typeId} onChange={(picked) => navigation.setParams({ typeId: picked })} />
    </SiteForm>
  );
}

export const IncidentFormScreen = (props: ScreenProps<'IncidentForm'>) => (
  <OwnerOnly kind="incidents" id={props.route.params?.id}>
    <IncidentForm {...props} />
  </OwnerOnly>
);
