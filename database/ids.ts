import uuid from 'react-native-uuid';

/** For rows only: this library draws on Math.random, which is no source for keys. */
export const newId = (): string => uuid.v4();
