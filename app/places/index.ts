import type { Feature } from '@/app/feature';
import { ClientDetailScreen } from './ClientDetailScreen';
import { EncampmentFormScreen } from './EncampmentFormScreen';
import { EncampmentScreen } from './EncampmentScreen';
import { IncidentFormScreen } from './IncidentFormScreen';
import { IncidentScreen } from './IncidentScreen';
import { IncidentTypesScreen } from './IncidentTypesScreen';
import { PlacesScreen } from './PlacesScreen';

export const places: Feature = {
  screens: {
    Places: { path: 'places', load: () => PlacesScreen },
    Encampment: { path: 'encampment/:id', load: () => EncampmentScreen },
    EncampmentForm: { path: 'encampment-form', load: () => EncampmentFormScreen },
    Incident: { path: 'incident/:id', load: () => IncidentScreen },
    IncidentTypes: { path: 'incident-types', load: () => IncidentTypesScreen },
    IncidentForm: { path: 'incident-form', load: () => IncidentFormScreen },
    ClientDetail: { path: 'client-detail/:id', load: () => ClientDetailScreen },
  },
};
