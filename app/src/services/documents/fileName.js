// Most file systems stop at 255 bytes, and an Indian letter takes three.
const MOST_CHARACTERS = 60;

/** A file name that is safe everywhere, whatever a customer or an invoice prefix is called. */
export function safeFileName(wanted, extension) {
  const words = wanted.replace(new RegExp(`\\.${extension}$`), '').match(/[\p{L}\p{M}\p{N}]+/gu);
  const stem = Array.from(words?.join('-') ?? extension).slice(0, MOST_CHARACTERS);
  return `${stem.join('')}.${extension}`;
}
