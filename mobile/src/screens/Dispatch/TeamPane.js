import { MINUTE } from '@doorstep/core/city-time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Badge, CityMap, Divider, EmptyState, QueryState, Row, Stack, Text, Touchable } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useServerNow } from '../../services/server-clock';
import { space, statusLook, useTheme } from '../../theme';
import { DayTrack, HourMarks, TrackKey } from './DayTrack';
import { MechanicDaySheet } from './MechanicDaySheet';

// Also the order of the list.
const STATE_TONES = { working: 'info', free: 'success', silent: 'warning', barred: 'danger', off_duty: 'neutral' };
const STATES = Object.keys(STATE_TONES);

const LEAST_SPAN_KM = 10;

const byState = (a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state) || a.name.localeCompare(b.name);

function TeamMap({ city, mechanics, pins, onOpen, onShow }) {
  const { t } = useTranslation();
  const markers = [
    ...pins.map(({ bookingId, lat, lng, status, service, area }) => ({
      id: bookingId,
      lat,
      lng,
      kind: 'car',
      small: true,
      tone: statusLook[status].tone,
      label: dotted(service, area, t(`kit.status.${status}`)),
    })),
    ...mechanics
      .filter(({ position }) => position)
      .map(({ id, name, state, position }) => ({
        ...position,
        id,
        kind: 'mechanic',
        small: true,
        tone: STATE_TONES[state],
        stale: state === 'silent',
        label: dotted(name, t(`dispatch.state.${state}`)),
      })),
  ];

  function open(id) {
    const pin = pins.find(({ bookingId }) => bookingId === id);
    if (pin) onOpen({ bookingId: id, title: pin.service });
    else onShow(id);
  }

  return (
    <CityMap
      cityId={city.id}
      label={t('dispatch.team.map')}
      height={320}
      fit
      spanKm={LEAST_SPAN_KM}
      markers={markers}
      onMarkerPress={open}
    />
  );
}

function MechanicRow({ mechanic: { name, state, stops }, now, onPress }) {
  const { t } = useTranslation();
  const jobs = t('dispatch.team.jobs', { count: stops.length });
  const standing = t(`dispatch.state.${state}`);
  return (
    <Touchable label={[name, standing, jobs].join(', ')} onPress={onPress} style={styles.row}>
      <Row>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted" style={styles.count}>
          {jobs}
        </Text>
        <Badge tone={STATE_TONES[state]} label={standing} />
      </Row>
      <DayTrack stops={stops} now={now} />
    </Touchable>
  );
}

function Team({ city, mechanics, pins, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE);
  const [shownId, setShownId] = useState(null);
  const shown = mechanics.find(({ id }) => id === shownId);
  const count = (state) => mechanics.filter((mechanic) => mechanic.state === state).length;

  return (
    <>
      <SectionList
        sections={mechanics.length > 0 ? [{ data: [...mechanics].sort(byState) }] : []}
        stickySectionHeadersEnabled
        initialNumToRender={16}
        contentContainerStyle={{ paddingBottom: space.xxxl }}
        ListHeaderComponent={
          <Stack gap="sm">
            <TeamMap city={city} mechanics={mechanics} pins={pins} onOpen={onOpen} onShow={setShownId} />
            <Row wrap justify="between" style={{ marginTop: space.xs }}>
              <Text variant="heading" role="heading" aria-level={2}>
                {t('dispatch.team.title')}
              </Text>
              <Text variant="caption" color="muted">
                {t('dispatch.team.summary', { free: count('free'), working: count('working') })}
              </Text>
            </Row>
            {mechanics.length > 0 ? <TrackKey /> : null}
          </Stack>
        }
        renderSectionHeader={() => (
          <View style={{ paddingTop: space.sm, backgroundColor: colors.page }}>
            <HourMarks now={now} />
          </View>
        )}
        renderItem={({ item }) => <MechanicRow mechanic={item} now={now} onPress={() => setShownId(item.id)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="account-wrench-outline"
            title={t('dispatch.team.none')}
            message={t('dispatch.team.noneNote')}
            action={{ title: t('dispatch.team.review'), onPress: () => navigation.navigate('Mechanics') }}
          />
        }
      />
      {shown ? <MechanicDaySheet mechanic={shown} now={now} onOpen={onOpen} onClose={() => setShownId(null)} /> : null}
    </>
  );
}

/** The map of mechanics and today's jobs, over each mechanic's day. */
export function TeamPane({ overview, ...props }) {
  return (
    <QueryState query={overview}>{({ mechanics, pins }) => <Team {...{ mechanics, pins }} {...props} />}</QueryState>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.sm },
  count: { flexGrow: 1, flexShrink: 0 },
});
