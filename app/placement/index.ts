import type { Feature } from '@/app/feature';

export const placement: Feature = { screens: {} };
