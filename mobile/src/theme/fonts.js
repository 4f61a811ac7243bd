import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FILES = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...MaterialCommunityIcons.font };

// Inter has no Devanagari. In a browser the weight is named too, so that the fallback font is as bold as Inter.
const face = (family, fontWeight) =>
  Platform.select({
    web: { fontFamily: `${family}, system-ui, sans-serif`, fontWeight, fontSynthesis: 'none' },
    default: { fontFamily: family },
  });

export const fonts = {
  regular: face('Inter_500Medium', '500'),
  bold: face('Inter_700Bold', '700'),
  heavy: face('Inter_800ExtraBold', '800'),
};

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FILES);
  return loaded || Boolean(error);
}
