import { v4, v5 } from 'uuid';

export const newId = () => v4();

/** The id that every phone works out alike for something that follows from `parentId`. */
export const derivedId = (parentId, role) =>
  v5(`${parentId}/${role}`, '6f1c0a52-8d0e-4b57-9a3e-2c7b5d41e9a8');
