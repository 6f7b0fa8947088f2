import type { Feature } from '@/app/feature';
import { PhotoRecovery } from '@/components/media/PhotoRecovery';
import { HazardFormScreen } from './HazardFormScreen';
import { HazardScreen } from './HazardScreen';
import { PhotosScreen } from './PhotosScreen';

export const media: Feature = {
  screens: {
    Photos: { path: 'photos/:parentId', load: () => PhotosScreen },
    HazardForm: { path: 'hazard-form', load: () => HazardFormScreen },
    Hazard: { path: 'hazard/:id', load: () => HazardScreen },
  },
  Resident: PhotoRecovery,
};
