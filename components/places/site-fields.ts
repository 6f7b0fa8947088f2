import { LIMITS } from '@/domain/limits';

const name = { name: 'name', label: 'Name' } as const;
const description = { name: 'description', label: 'Description', aside: 'Optional', multiline: true } as const;

/** Props for FormField. */
export const SITE_FIELDS = {
  encampments: {
    name: { ...name, placeholder: 'What the team calls it', autoCapitalize: 'words', limit: LIMITS.name },
    description: { ...description, placeholder: 'How many tents, and the way in' },
  },
  incidents: {
    name: { ...name, placeholder: 'Named after its type if left empty', aside: 'Optional' },
    description: { ...description, placeholder: 'What happened, and what is needed' },
  },
} as const;
