import type { ReactNode } from 'react';
import type { Client } from '@/domain/records/people';

export interface TabProps {
  client: Client;
  /** The top of the profile, which scrolls with the tab's list. */
  header: ReactNode;
}

export interface EntryFormProps<T> {
  client: Client;
  /** The entry to edit, as it was when the form opened. */
  editing?: T;
}
