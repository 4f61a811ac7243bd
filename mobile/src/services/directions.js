import { Linking, Platform } from 'react-native';

// On a phone these open whichever maps app it has. A browser has none, so there it is a page of directions.
const linkTo = Platform.select({
  android: ({ lat, lng }) => `geo:${lat},${lng}?q=${lat},${lng}`,
  ios: ({ lat, lng }) => `maps://?daddr=${lat},${lng}&dirflg=d`,
  default: ({ lat, lng }) => `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
});

export const openDirections = (point) => Linking.openURL(linkTo(point));
