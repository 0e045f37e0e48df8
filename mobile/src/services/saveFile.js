import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a file in the share sheet, from which it can be saved or sent. */
export async function saveFile({ name, mimeType, bytes }) {
  // The receiving app reads the file after the sheet has closed, so it stays until the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
