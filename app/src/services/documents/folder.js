import { Directory, File, Paths } from 'expo-file-system';

const sharedFolder = () => new Directory(Paths.cache, 'documents');
// Where expo-print writes. A PDF stays there if the app is closed before it is moved.
const printFolder = () => new Directory(Paths.cache, 'Print');

function removeFolder(folder) {
  if (folder.exists) folder.delete();
}

/** The place for a document about to be shared. The one before it goes, to spare a full phone. */
export function nextDocument(fileName) {
  const folder = sharedFolder();
  removeFolder(folder);
  folder.create();
  return new File(folder, fileName);
}

export async function clearDocuments() {
  [sharedFolder(), printFolder()].forEach(removeFolder);
}
