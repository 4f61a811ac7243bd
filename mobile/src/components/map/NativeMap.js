import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline, UrlTile } from 'react-native-maps';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../theme';
import { glide } from './geometry';
import { GLYPHS } from './glyphs';

const MARGIN = 1.5;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toRegion = ({ south, north, west, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: (north - south) * MARGIN,
  longitudeDelta: (east - west) * MARGIN,
});

export function NativeMap({
  view,
  area,
  tileUrl,
  markers,
  line,
  pin,
  look,
  words,
  onPlacePin,
  onMarkerPress,
  onUserMove,
}) {
  const map = useRef(null);
  const [firstView] = useState(view);

  const { south, north, west, east } = view ?? {};
  useEffect(() => {
    if (south !== undefined) map.current?.animateToRegion(toRegion({ south, north, west, east }));
  }, [south, north, west, east]);

  const place = ({ nativeEvent: { coordinate } }) =>
    onPlacePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(firstView)}
      userInterfaceStyle={look.dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && place(event)}
      onPanDrag={onUserMove}
    >
      {tileUrl ? <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent /> : null}
      {area ? (
        <Circle
          center={toCoordinate(area.center)}
          radius={area.radiusKm * 1000}
          strokeColor={look.brand}
          strokeWidth={2}
        />
      ) : null}
      {line ? (
        <Polyline
          coordinates={line.map(toCoordinate)}
          strokeColor={look.brand}
          strokeWidth={3}
          lineDashPattern={[2, 8]}
        />
      ) : null}
      {markers.map((marker) => (
        <GlidingMarker key={marker.id} {...marker} ring={look.card} onPress={() => onMarkerPress?.(marker.id)} />
      ))}
      {pin ? (
        <Marker
          coordinate={toCoordinate(pin)}
          accessibilityLabel={words.pin}
          pinColor={look.brand}
          draggable={Boolean(onPlacePin)}
          onDragEnd={place}
        />
      ) : null}
    </MapView>
  );
}

function GlidingMarker({ lat, lng, kind, label, color, small, ring, onPress }) {
  const [shown, setShown] = useState({ lat, lng });
  const reached = useRef(shown);
  useEffect(
    () =>
      glide(reached.current, { lat, lng }, (point) => {
        reached.current = point;
        setShown(point);
      }),
    [lat, lng],
  );
  return (
    <Marker
      coordinate={toCoordinate(shown)}
      anchor={{ x: 0.5, y: 0.5 }}
      title={label}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View style={styles.target}>
        <View style={[styles.disc, small && styles.small, { backgroundColor: color, borderColor: ring }]}>
          <Svg width={small ? 12 : 18} height={small ? 12 : 18} viewBox="0 0 24 24">
            <Path d={GLYPHS[kind]} fill={ring} fillRule="evenodd" />
          </Svg>
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
  },
  small: { width: 22, height: 22, borderWidth: 1.5 },
});
