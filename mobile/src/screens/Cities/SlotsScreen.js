import { cityDate, startOfCityDate, toMillis } from '@doorstep/core/city-time';
import { MAX_SEATS } from '@doorstep/core/slots';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  Card,
  ChipGroup,
  EmptyState,
  ErrorBanner,
  ListRow,
  QueryState,
  Screen,
  Stepper,
  Text,
  useIsTablet,
} from '../../components';
import { useCityTime } from '../../i18n/times';
import { useCities } from '../../queries/cities';
import { useCitySchedule, useSetCapacity } from '../../queries/city-admin';
import { useMe } from '../../queries/me';
import { useSlots } from '../../queries/slots';
import { ClosedDays } from './ClosedDays';
import { TemplateSheet } from './TemplateSheet';

const dateOf = (slot) => cityDate(toMillis(slot.start));

export default function SlotsScreen({ navigation }) {
  const { t } = useTranslation();
  const cities = useCities();
  const tablet = useIsTablet();
  const homeCityId = useMe().cityId;
  const [chosenId, setChosenId] = useState(homeCityId);
  const [chosenDate, setChosenDate] = useState(null);
  // The city that it opens on comes first, so that its chip is in view.
  const rank = ({ id, active }) => (id === homeCityId ? 2 : Number(active));
  const items = [...(cities.data?.items ?? [])].sort((a, b) => rank(b) - rank(a));
  const city = items.find(({ id }) => id === chosenId) ?? items[0];

  function draw() {
    if (!city) {
      return (
        <EmptyState
          icon="city-variant-outline"
          {...t('cities.empty', { returnObjects: true })}
          action={{ title: t('cities.add'), onPress: () => navigation.navigate('CityForm') }}
        />
      );
    }
    return (
      <>
        <ChipGroup
          scroll={!tablet}
          name={t('cities.slots.city')}
          options={items.map(({ id, name }) => ({ value: id, label: name }))}
          value={city.id}
          onChange={setChosenId}
        />
        <Week cityId={city.id} chosenDate={chosenDate} onChoose={setChosenDate} />
        <Schedule cityId={city.id} chosenDate={chosenDate} />
      </>
    );
  }

  return (
    <Screen title={t('operations.tools.Slots.title')} subtitle={city?.name} onRefresh={cities.refetch}>
      <QueryState query={cities}>{draw}</QueryState>
    </Screen>
  );
}

function Schedule({ cityId, chosenDate }) {
  const { t } = useTranslation();
  const [editingTemplate, setEditingTemplate] = useState(false);
  return (
    <QueryState query={useCitySchedule(cityId)} compact>
      {(city) => (
        <>
          <Button
            variant="tinted"
            icon="calendar-week-outline"
            title={t('cities.template.title')}
            onPress={() => setEditingTemplate(true)}
          />
          <ClosedDays city={city} suggested={chosenDate} />
          {editingTemplate ? <TemplateSheet city={city} onClose={() => setEditingTemplate(false)} /> : null}
        </>
      )}
    </QueryState>
  );
}

function Week({ cityId, chosenDate, onChoose }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const navigation = useNavigation();
  const slots = useSlots(cityId);

  function draw({ items }) {
    const dates = [...new Set(items.map(dateOf))];
    const date = dates.includes(chosenDate) ? chosenDate : dates[0];
    const day = items.filter((slot) => dateOf(slot) === date);
    const option = (value) => ({
      value,
      label: when.show(startOfCityDate(value), 'EEE'),
      note: when.show(startOfCityDate(value), 'd MMM'),
      icon: items.some((slot) => slot.closed && dateOf(slot) === value) ? 'calendar-remove-outline' : undefined,
    });
    return (
      <>
        <ChipGroup scroll name={t('cities.slots.day')} options={dates.map(option)} value={date} onChange={onChoose} />
        {day.some(({ closed, booked }) => closed && booked > 0) ? (
          <Banner tone="warning" message={t('cities.closed.stillBooked')} />
        ) : null}
        <Card list>
          {day.map((slot) => (
            <SlotRow key={slot.id} slot={slot} />
          ))}
          {day.some(({ booked }) => booked > 0) ? (
            <ListRow
              icon="clipboard-text-outline"
              title={t('cities.slots.bookings')}
              onPress={() => navigation.navigate('FindBooking', { cityId, date })}
            />
          ) : null}
        </Card>
        <Text variant="caption" color="muted">
          {t('cities.slots.note')}
        </Text>
      </>
    );
  }

  return <QueryState query={slots}>{draw}</QueryState>;
}

function SlotRow({ slot }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const save = useSetCapacity(slot.id);
  const hours = when.hours(slot.start, slot.end);
  return (
    <ListRow
      title={hours}
      note={t('cities.slots.booked', { booked: slot.booked, capacity: slot.capacity })}
      trailing={
        <Stepper
          name={t('cities.slots.seats', { hours })}
          value={slot.capacity}
          min={slot.booked}
          max={MAX_SEATS}
          disabled={save.isPending}
          onChange={save.mutate}
        />
      }
    >
      {slot.closed ? <Badge tone="danger" label={t('cities.closed.badge')} /> : null}
      <ErrorBanner error={save.error} />
    </ListRow>
  );
}
