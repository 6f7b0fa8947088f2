export const NEW_CLIENT_DRAFT = 'client/new';

export const entryDraft = (form: 'note' | 'service' | 'encounter', clientId: string, id = 'new') =>
  `${form}/${clientId}/${id}`;
