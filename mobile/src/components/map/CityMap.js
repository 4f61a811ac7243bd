import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCities } from '../../queries/cities';
import { useConfig } from '../../queries/config';
import { apiUrl } from '../../services/host';
import { radius, shadow, space, useTheme } from '../../theme';
import { IconButton } from '../controls/Button';
import { boundsAround } from './geometry';
import { MapCanvas } from './MapCanvas';

const INDIA = boundsAround([{ lat: 21, lng: 79 }], 2400);
const KIND_TONES = { mechanic: 'info', place: 'brand', car: 'accent' };
const NO_LOCALITIES = [];

const toPoint = ({ lat, lng }) => ({ lat, lng });
const samePoint = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;
const toMetre = (degrees) => Number(degrees.toFixed(5));

function wantedView({ fit, markers, pin, center = pin, spanKm, area }) {
  if (fit && markers.length)
    return boundsAround([...markers, ...(pin ? [pin] : [])], spanKm ?? (markers.length > 1 ? 1.5 : 4));
  if (center) return boundsAround([center], spanKm ?? 4);
  return area ? boundsAround([area.center], spanKm ?? area.radiusKm * 2) : INDIA;
}

/** The one map. It follows its props until the user moves it, and then offers a button to go back. */
export function CityMap({
  cityId,
  circle,
  label,
  height = 260,
  markers = [],
  onMarkerPress,
  pin,
  onPinChange,
  line,
  style,
  ...framing
}) {
  const { t } = useTranslation();
  const theme = useTheme();
  const city = useCities().data?.items.find(({ id }) => id === cityId);
  const config = useConfig().data;
  const [adrift, setAdrift] = useState(false);
  const placedByHand = useRef(null);

  // A pin that arrives from outside, such as from "use my location", is brought into view.
  const { lat, lng } = pin ?? {};
  useEffect(() => {
    if (!samePoint({ lat, lng }, placedByHand.current)) setAdrift(false);
  }, [lat, lng]);

  function placePin(point) {
    placedByHand.current = { lat: toMetre(point.lat), lng: toMetre(point.lng) };
    setAdrift(true);
    onPinChange(placedByHand.current);
  }

  const area = circle ?? (city && { center: city.center, radiusKm: city.radiusKm });
  const { colors, tones, map, dark } = theme;
  return (
    <View
      role="group"
      aria-label={label ?? t('kit.map.label')}
      style={[styles.frame, { height, borderColor: colors.border, backgroundColor: map.land }, style]}
    >
      <MapCanvas
        view={adrift ? null : wantedView({ ...framing, markers, pin: pin ?? undefined, area })}
        area={area}
        localities={city?.localities ?? NO_LOCALITIES}
        backdropUrl={city?.backdropVersion ? `${apiUrl}/cities/${city.id}/backdrop?v=${city.backdropVersion}` : null}
        tileUrl={config?.mapTileUrl}
        credit={config?.mapTileUrl ? config.mapCredit : city?.backdropCredit}
        markers={markers.map(({ kind = 'place', tone = KIND_TONES[kind], stale, ...marker }) => ({
          ...toPoint(marker),
          id: marker.id,
          label: marker.label,
          small: marker.small,
          kind,
          color: tones[stale ? 'neutral' : tone].ink,
        }))}
        line={line && markers.length === 2 ? markers.map(toPoint) : null}
        pin={pin ? toPoint(pin) : null}
        look={{ ...map, dark, brand: tones.brand.ink, card: colors.card, text: colors.text }}
        words={t('kit.map', { returnObjects: true })}
        onPlacePin={onPinChange && placePin}
        onMarkerPress={onMarkerPress}
        onUserMove={() => setAdrift(true)}
      />
      {adrift ? (
        <IconButton
          icon="image-filter-center-focus"
          label={t('kit.map.recentre')}
          onPress={() => setAdrift(false)}
          style={styles.recentre}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  recentre: { position: 'absolute', top: space.sm, left: space.sm, ...shadow.floating },
});
