import type { Photo } from '@/domain/records/places';

const CONDITIONS = 'Photograph conditions, not people';

/** What a worker is reminded of before taking each kind of photo. */
export const PHOTO_PROMPTS: Record<Photo['parentKind'], { title: string; detail: string }> = {
  encampments: { title: CONDITIONS, detail: 'Keep faces, papers and number plates out of the picture.' },
  incidents: { title: CONDITIONS, detail: 'Everyone on your team can see these photos.' },
  hazardReports: { title: 'Photograph the hazard, not people', detail: 'This photo leaves your organisation.' },
  clients: { title: 'Only if they agree', detail: 'A photo helps colleagues to recognise them. It is never required.' },
};
