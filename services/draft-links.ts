import type { Destination } from '@/constants/routes';
import type { RecordKey } from '@/domain/records';
import { channelOf } from '@/domain/records/chat';
import type { Store } from './sync/store';

export interface DraftLink {
  label: string;
  /** The record that the draft belongs to. For a draft of a new record, its id matches nothing in the store. */
  subject: RecordKey;
  /** The route that restores the draft. */
  destination: Destination;
}

/** Draft keys use "new" in place of the id of a record that does not exist yet. */
function parseRecordId(segment: string) {
  return segment === 'new' || segment === '' ? undefined : segment;
}

/** Maps the route name in a `photos/<route>/<id>` key to the prefix of that form's draft key. */
const KEY_PREFIX_BY_ROUTE: Record<string, string> = {
  ClientForm: 'client',
  EncampmentForm: 'encampments',
  IncidentForm: 'incidents',
  HazardForm: 'hazard',
};

/** Parses `draftKey` (`<form>/<id>/<childId>`) into the label and the route for a list of drafts. */
export function getDraftLink(draftKey: string, store: Store): DraftLink {
  const [form, id = '', childId = ''] = draftKey.split('/');
  const client: RecordKey = { kind: 'clients', id };
  const entryParams = { clientId: id, id: parseRecordId(childId) };
  const recordParams = { id: parseRecordId(id) };
  const isIncident = store.incidents.get(id) !== undefined;

  switch (form) {
    case 'client':
      return { label: 'Client', subject: client, destination: ['ClientForm', recordParams] };
    case 'note':
      return { label: 'Case note', subject: client, destination: ['NoteForm', entryParams] };
    case 'service':
      return { label: 'Service', subject: client, destination: ['ServiceForm', entryParams] };
    case 'encounter':
      return { label: 'Encounter', subject: client, destination: ['EncounterForm', entryParams] };
    case 'assessment':
      return { label: 'Assessment', subject: client, destination: ['Client', { id, tab: 'assessments' }] };
    case 'inventory':
      return { label: 'Inventory', subject: { kind: form, id }, destination: ['InventoryForm', recordParams] };
    case 'encampments': {
      const destination: Destination = id === 'on-map' ? ['Tabs', { screen: 'Map' }] : ['EncampmentForm', recordParams];
      const label = id === 'on-map' ? 'Encampment: tap the map to finish it' : 'Encampment';
      return { label, subject: { kind: form, id }, destination };
    }
    case 'incidents': {
      const destination: Destination = isIncident ? ['IncidentForm', { id }] : ['IncidentTypes'];
      return { label: 'Incident', subject: { kind: form, id }, destination };
    }
    case 'hazard': {
      const subject: RecordKey = { kind: isIncident ? 'incidents' : 'encampments', id };
      const params = isIncident ? { incidentId: id } : { encampmentId: id };
      return { label: 'Hazard report', subject, destination: ['HazardForm', params] };
    }
    case 'chat': {
      const kind = isIncident ? 'incidents' : 'encounters';
      return { label: 'Chat message', subject: { kind, id }, destination: ['Chat', { channel: channelOf(kind, id) }] };
    }
    case 'caption': {
      const { parentKind = 'encampments', parentId = '' } = store.photos.get(id) ?? {};
      const subject = { kind: parentKind, id: parentId };
      return { label: 'Photo caption', subject, destination: ['Photos', { parentId, photoKey: id }] };
    }
    case 'photos':
      return { ...getDraftLink(`${KEY_PREFIX_BY_ROUTE[id]}/${childId}`, store), label: 'Photos for a form' };
    default:
      return { label: 'Draft', subject: client, destination: ['Tabs', { screen: 'Map' }] };
  }
}
