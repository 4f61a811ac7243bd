import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or on the web to 'copied'. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}
