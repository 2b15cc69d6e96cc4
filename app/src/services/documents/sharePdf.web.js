import { safeFileName } from './fileName';
import { nextDocument } from './folder';

/** Opens the browser's print dialog, which can save a PDF, on the document alone. */
export async function sharePdf({ html, fileName }) {
  const page = await nextDocument(html);
  // The dialog names the PDF after the tab.
  const appTitle = document.title;
  document.title = safeFileName(fileName, 'pdf').replace(/\.pdf$/, '');
  page.print();
  document.title = appTitle;
}
