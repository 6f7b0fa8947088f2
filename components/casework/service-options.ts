import { uniq } from 'es-toolkit';
import { knownIcon } from '@/components/ui/Icon';
import type { Records } from '@/domain/records';

type Types = readonly Records['serviceTypes'][];

export const SERVICE_ICON = 'hand-heart-outline';
const OTHER = 'Other';

export const serviceIcon = (types: Types, serviceType: string) =>
  knownIcon(types.find(({ label }) => label === serviceType)?.icon, SERVICE_ICON);

/** A record keeps its type's label, so the one being edited may no longer be on the list. */
export const serviceOptions = (types: Types, recorded = OTHER) =>
  uniq([...types.map(({ label }) => label).sort(), recorded, OTHER]).map((label) => ({
    value: label,
    label,
    icon: serviceIcon(types, label),
  }));
