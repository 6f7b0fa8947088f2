import type { Feature } from '@/app/feature';

export const places: Feature = { screens: {} };
