import Constants from 'expo-constants';
import { Platform } from 'react-native';
import LeafletMap from './leaflet/LeafletMap';
import { NativeMap } from './NativeMap';

const WEB_VIEW = { style: { flex: 1 } };

/** A phone has the map's code already. */
export function preloadMap() {}

export function MapCanvas(props) {
  // Android's native map crashes without a Google key, so there the browser's map runs in a web view.
  const native = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return native ? <NativeMap {...props} /> : <LeafletMap {...props} dom={WEB_VIEW} />;
}
