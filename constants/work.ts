import type { Kind } from '@/domain/records';
import { KIND_LOOKS, type Look } from './icons';
import type { ClientTab } from './routes';

/** `tab` is where a client's profile shows it. */
type WorkLook = Look & { tab?: ClientTab };

const WORK_LOOKS: Partial<Record<Kind, WorkLook>> = {
  ...KIND_LOOKS,
  encounters: { label: 'Encounter', icon: 'map-marker-account-outline', tone: 'client', tab: 'encounters' },
  notes: { label: 'Case note', icon: 'note-text-outline', tone: 'client', tab: 'notes' },
  assessments: { label: 'Assessment', icon: 'clipboard-check-outline', tone: 'client', tab: 'assessments' },
  services: { label: 'Service', icon: 'hand-heart-outline', tone: 'client', tab: 'services' },
  needsReports: { label: 'Needs update', icon: 'tag-heart-outline', tone: 'client' },
  reservations: { label: 'Placement', icon: 'bed', tone: 'primary', tab: 'placements' },
  campReports: { label: 'Status report', icon: 'flag-outline', tone: 'encampment' },
  incidentLinks: { label: 'Incident link', icon: 'link-variant', tone: 'incident' },
  photos: { label: 'Photo', icon: 'camera-outline', tone: 'primary' },
  messages: { label: 'Chat message', icon: 'message-text-outline', tone: 'primary' },
};

/** How a piece of work is named and drawn. A newer version of the app may have written a kind that this one lacks. */
export const workLook = (kind: string): WorkLook =>
  WORK_LOOKS[kind as Kind] ?? { label: 'Change', icon: 'pencil-outline', tone: 'muted' };
