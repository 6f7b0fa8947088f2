import uuid from 'react-native-uuid';

/** Ids are made on the device, so a record has one before the server has seen it. */
export const newId = (): string => uuid.v4();
