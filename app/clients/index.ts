import type { Feature } from '@/app/feature';
import { AssessmentScreen } from './AssessmentScreen';
import { ClientFormScreen } from './ClientFormScreen';
import { ClientScreen } from './ClientScreen';
import { EncounterFormScreen, NoteFormScreen, ServiceFormScreen } from './EntryScreens';

export const clients: Feature = {
  screens: {
    Client: { path: 'client/:id', load: () => ClientScreen },
    ClientForm: { path: 'client-form', load: () => ClientFormScreen },
    NoteForm: { path: 'note-form', load: () => NoteFormScreen },
    Assessment: { path: 'assessment', load: () => AssessmentScreen },
    ServiceForm: { path: 'service-form', load: () => ServiceFormScreen },
    EncounterForm: { path: 'encounter-form', load: () => EncounterFormScreen },
  },
};
