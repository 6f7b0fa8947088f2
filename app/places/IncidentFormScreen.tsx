import { OwnRecord } from '@/components/forms/OwnRecord';
import { SiteForm } from '@/components/places/SiteForm';
import { TypeField } from '@/components/places/TypeField';
import type { ScreenProps } from '@/constants/routes';
import { incidentChange } from '@/domain/places/forms';
import type { Incident } from '@/domain/records/places';
import { useSiteForm } from '@/hooks/places/use-site-form';
import { useRecords } from '@/hooks/use-records';

// The type is a param and no part of the draft, so an old draft cannot overrule the card that was just tapped.
function IncidentForm({
  route: { params },
  navigation,
  incident,
}: ScreenProps<'IncidentForm'> & { incident?: Incident }) {
  const types = useRecords('incidentTypes');
  const typeId = params?.typeId ?? incident?.typeId ?? '';
  const form = useSiteForm('incidents', incident, (id, fields) =>
    incidentChange(id, { ...fields, typeId }, types, incident),
  );
  return (
    <SiteForm form={form}>
      <TypeField value={typeId} onChange={(picked) => navigation.setParams({ typeId: picked })} />
    </SiteForm>
  );
}

export const IncidentFormScreen = (props: ScreenProps<'IncidentForm'>) =>
  props.route.params?.id ? (
    <OwnRecord kind="incidents" id={props.route.params.id}>
      {(incident) => <IncidentForm {...props} incident={incident} />}
    </OwnRecord>
  ) : (
    <IncidentForm {...props} />
  );
