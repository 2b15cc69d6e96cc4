import { Directory, File, Paths } from 'expo-file-system';

// The documents folder, because the system may empty the cache folder on a full phone.
const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

function deleteIfThere(target) {
  if (target.exists) target.delete();
}

/** Private text files. Paths are relative, with '/' between their parts. */
export const files = {
  async write(path, text) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    file.write(text);
  },
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((child) => child.name) : [];
  },
  remove: async (path) => deleteIfThere(fileAt(path)),
  removeFolder: async (path) => deleteIfThere(folderAt(path)),
};
