import type { Feature } from '@/app/feature';

export const directions: Feature = { screens: {} };
