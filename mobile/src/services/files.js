import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** Hands a downloaded file to the user, through the share sheet. */
export async function saveFile({ bytes, name, type }) {
  downloads().create({ idempotent: true });
  const file = new File(downloads(), name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** Invoices and photos belong to the account that fetched them. */
export async function eraseFiles() {
  if (downloads().exists) downloads().delete();
  await Image.clearDiskCache();
}
