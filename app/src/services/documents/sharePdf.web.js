import { Asset } from 'expo-asset';
import { FONT_FILES } from '../../theme/fonts';
import { safeFileName } from './fileName';
import { nextDocument } from './folder';

const WEIGHTS = { regular: '400', strong: '600' };

/** A computer may have no Indian fonts, so the document is printed with the app's. */
function lendFonts(page) {
  const faces = Object.entries(FONT_FILES).flatMap(([script, files]) =>
    Object.entries(WEIGHTS).map(([name, weight]) => {
      const family = script === 'Latin' ? 'Noto Sans' : `Noto Sans ${script}`;
      return new page.FontFace(family, `url("${Asset.fromModule(files[name]).uri}")`, { weight });
    }),
  );
  return Promise.allSettled(faces.map(async (face) => page.document.fonts.add(await face.load())));
}

/** Opens the browser's print dialog, which can save a PDF, on the document alone. */
export async function sharePdf({ html, fileName }) {
  const page = await nextDocument(html);
  await lendFonts(page);
  // The dialog names the PDF after the tab.
  const appTitle = document.title;
  document.title = safeFileName(fileName, 'pdf').replace(/\.pdf$/, '');
  page.print();
  document.title = appTitle;
}
