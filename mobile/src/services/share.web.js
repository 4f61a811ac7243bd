import { setStringAsync } from 'expo-clipboard';

/** Desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message) {
  await setStringAsync(message);
  return 'copied';
}
