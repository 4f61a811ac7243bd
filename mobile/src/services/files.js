import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a downloaded file to the user, through the share sheet. */
export async function saveFile({ bytes, name, type }) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
