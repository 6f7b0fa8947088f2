export const SEARCH_LABEL = 'Search by name or alias';

export const NO_MATCH = {
  icon: 'account-search-outline',
  tone: 'client',
  title: 'Nobody by that name',
  message: 'Try fewer letters, or what they go by on the street.',
} as const;
