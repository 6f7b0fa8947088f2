import type { Feature } from '@/app/feature';

export const clients: Feature = { screens: {} };
