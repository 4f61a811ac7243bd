import { PDF_TYPE } from '@doorstep/core/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { i18n } from '../i18n';

// "Compatible" makes an iPhone hand over JPEG rather than HEIC, which the server can't read.
const PICTURE = { quality: 0.7, preferredAssetRepresentationMode: 'compatible' };

const PICKERS = {
  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new Error(i18n.t('uploads.cameraDenied'));
    return ImagePicker.launchCameraAsync(PICTURE);
  },
  gallery: () => ImagePicker.launchImageLibraryAsync(PICTURE),
  document: () => getDocumentAsync({ type: [PDF_TYPE, 'image/jpeg', 'image/png'] }),
  anyFile: () => getDocumentAsync(),
};

/** Opens the 'camera', the 'gallery', or files for a 'document' or 'anyFile'. Gives `{part, name, size}` or null. */
export async function pickFile(from) {
  const { canceled, assets } = await PICKERS[from]();
  if (canceled) return null;
  const [{ file, uri, name, mimeType, size, fileSize }] = assets;
  return { part: file ?? { uri, name: 'upload', type: mimeType ?? 'image/jpeg' }, name, size: size ?? fileSize };
}
