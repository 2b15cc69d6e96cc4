import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './fileName';
import { nextDocument } from './folder';
import { A4 } from './page';

const { width, height, margin } = A4;
// For iOS. Android takes its margins from the page's own styles.
const margins = { top: margin, right: margin, bottom: margin, left: margin };

export async function sharePdf({ html, fileName }) {
  // Without a fixed zoom, Android would print at the phone's text size.
  const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const pdf = nextDocument(safeFileName(fileName, 'pdf'));
  await new File(printed.uri).move(pdf);
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
