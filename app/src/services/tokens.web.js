import { files } from './files';

// A browser has no keychain. The session sits with the file copies, which it is needed to restore.
const PATH = 'session.json';

export const savedSession = {
  read: async () => JSON.parse(await files.read(PATH)),
  write: (session) => files.write(PATH, JSON.stringify(session)),
  clear: () => files.remove(PATH),
};
