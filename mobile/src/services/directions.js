import { Linking, Platform } from 'react-native';

/** Opens whichever maps app the phone has. iOS has no handler for the standard `geo:` link. */
export function openDirections({ lat, lng }) {
  const pin = `${lat},${lng}`;
  return Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${pin}&dirflg=d` : `geo:${pin}?q=${pin}`);
}
