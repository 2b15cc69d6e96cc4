import { shareAsync } from 'expo-sharing';
import { nextDocument } from './folder';

export async function shareText({ text, fileName, mimeType }) {
  const file = nextDocument(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
