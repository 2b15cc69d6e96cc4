// Safari reads the address only after its "Download?" question has been answered.
const KEEP_ADDRESS_MS = 60_000;

export async function shareText({ text, fileName, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
