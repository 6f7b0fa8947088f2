import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Activity } from '@/domain/records/organisation';
import type { Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** How each record that has a screen of its own is named and drawn. */
export const KIND_LOOKS: Record<Activity['subjectKind'], Look> = {
  clients: { label: 'Client', icon: 'account', tone: 'client' },
  encampments: { label: 'Encampment', icon: 'tent', tone: 'encampment' },
  incidents: { label: 'Incident', icon: 'alert', tone: 'incident' },
  inventory: { label: 'Shelter', icon: 'bed', tone: 'primary' },
  hazardReports: { label: 'Hazard report', icon: 'alert-octagon-outline', tone: 'waiting' },
};
