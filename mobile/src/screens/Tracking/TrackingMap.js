import { isStale } from '@doorstep/core/eta';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, CityMap, useIsTablet } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useServerNow } from '../../services/server-clock';
import { space } from '../../theme';

const hasTheCar = ({ mode, status, returnPending }) =>
  returnPending || (mode === 'pickup' && ['picked_up', 'in_progress'].includes(status));

export function TrackingMap({ booking, position }) {
  const { t } = useTranslation();
  const tablet = useIsTablet();
  const stale = isStale(position, useServerNow(5000));
  const { lat, lng, label } = booking.address;
  const isAway = booking.status === 'en_route' || hasTheCar(booking);
  const door = { id: 'door', kind: 'place', lat, lng, label: t(`tracking.place.${label}`) };
  const mechanic = position && {
    ...position,
    id: 'mechanic',
    kind: hasTheCar(booking) ? 'car' : 'mechanic',
    label: booking.mechanic.name,
    stale,
  };
  return (
    <View>
      <CityMap
        fit
        spanKm={0.6}
        line={isAway}
        cityId={booking.cityId}
        label={t('tracking.map')}
        height={isAway ? (tablet ? 400 : 280) : 180}
        markers={mechanic ? [door, mechanic] : [door]}
      />
      <View style={styles.age}>
        <PositionAge position={position} />
      </View>
    </View>
  );
}

// Apart from the map, so that only this redraws each second.
function PositionAge({ position }) {
  const { t } = useTranslation();
  const { ago } = useCityTime();
  const now = useServerNow();
  if (!position) return <Badge icon="crosshairs-question" label={t('tracking.position.none')} />;
  const stale = isStale(position, now);
  return (
    <Badge
      tone={stale ? 'warning' : 'success'}
      icon={stale ? 'map-marker-alert-outline' : 'access-point'}
      label={t(stale ? 'tracking.position.stale' : 'tracking.position.fresh', { ago: ago(position.at, now) })}
    />
  );
}

const styles = StyleSheet.create({
  age: { position: 'absolute', top: space.sm, left: 60, right: 60, alignItems: 'center', pointerEvents: 'none' },
});
