import { getDraftLink } from '@/services/draft-links';

const store = {
  incidents: new Map([['flood', {}]]),
  photos: new Map([['tents', { parentKind: 'encampments', parentId: 'bridge' }]]),
};

test.each([
  ['client/new', ['ClientForm', {}]],
  ['client/rosa', ['ClientForm', { id: 'rosa' }]],
  ['note/rosa/new', ['NoteForm', { clientId: 'rosa' }]],
  ['service/rosa/meal', ['ServiceForm', { clientId: 'rosa', id: 'meal' }]],
  ['encounter/rosa/new', ['EncounterForm', { clientId: 'rosa' }]],
  ['assessment/rosa/housing', ['Client', { id: 'rosa', tab: 'assessments' }]],
  ['inventory/harbor', ['InventoryForm', { id: 'harbor' }]],
  ['encampments/bridge', ['EncampmentForm', { id: 'bridge' }]],
  ['encampments/on-map', ['Tabs', { screen: 'Map' }]],
  ['incidents/new', ['IncidentTypes']],
  ['incidents/flood', ['IncidentForm', { id: 'flood' }]],
  ['hazard/flood', ['HazardForm', { incidentId: 'flood' }]],
  ['hazard/bridge', ['HazardForm', { encampmentId: 'bridge' }]],
  ['chat/flood', ['Chat', { channel: 'incidents_flood' }]],
  ['chat/visit', ['Chat', { channel: 'encounters_visit' }]],
  ['caption/tents', ['Photos', { parentId: 'bridge', photoKey: 'tents' }]],
  ['photos/ClientForm', ['ClientForm', {}]],
  ['photos/HazardForm/bridge', ['HazardForm', { encampmentId: 'bridge' }]],
])('getDraftLink routes %s to %j', (draftKey, expectedDestination) => {
  expect(getDraftLink(draftKey, store).destination).toEqual(expectedDestination);
});
