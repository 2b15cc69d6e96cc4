/** What a book's calls throw. `code` says why, for the screen to translate. */
export class BookError extends Error {
  constructor(code, cause) {
    super(`The book could not do this: ${code}`);
    this.name = 'BookError';
    Object.assign(this, { code, cause });
  }
}

/** Something that was written is missing or unreadable. The book repairs this by itself. */
export class Damage extends Error {}

// In the words of SQLite on Android, Foundation on iOS, the file system and IndexedDB.
const NO_ROOM = /SQLITE_FULL|disk is full|ENOSPC|Code=640|(no|enough|out of) space|quota/i;

export const asStorageError = (error) =>
  new BookError(
    NO_ROOM.test(`${error?.name} ${error?.code} ${error?.message}`)
      ? 'storage_full'
      : 'storage_failed',
    error,
  );

/** For a step whose failure loses nothing, because it is done again later. */
export const ignoreFailure = () => {};
