import type { Feature } from '@/app/feature';

export const inventory: Feature = { screens: {} };
