import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ChipGroup, ListRow, ListScreen, Text } from '../../components';
import { countSoFar, dotted } from '../../i18n/phrases';
import { useAdminCities, useWaitlist } from '../../queries/city-admin';

function CityRow({ city: { id, name, active, radiusKm, autoDispatch }, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card list>
      <ListRow
        icon="city-variant-outline"
        tone={active ? 'brand' : 'neutral'}
        title={name}
        note={t(autoDispatch ? 'cities.summaryAuto' : 'cities.summaryManual', { radiusKm })}
        onPress={() => onEdit({ cityId: id })}
      >
        <Badge tone={active ? 'success' : 'neutral'} label={t(active ? 'cities.open' : 'cities.notOpen')} />
      </ListRow>
    </Card>
  );
}

function WantedRow({ city: { name, waiting, cityId }, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card list>
      <ListRow
        icon="bell-outline"
        tone="warning"
        title={name}
        note={dotted(t('cities.waitlist.waiting', { count: waiting }), cityId && t('cities.waitlist.added'))}
        onPress={() => onEdit(cityId ? { cityId } : { name })}
      />
    </Card>
  );
}

export default function CitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState('ours');
  const cities = useAdminCities();
  const waitlist = useWaitlist();
  const edit = (params) => navigation.navigate('CityForm', params);
  const add = { icon: 'plus', title: t('cities.add'), onPress: () => edit() };
  const { Item, ...list } = {
    ours: {
      Item: CityRow,
      query: cities,
      empty: { icon: 'city-variant-outline', ...t('cities.empty', { returnObjects: true }), action: add },
      footer: cities.items?.length ? <Button {...add} /> : null,
    },
    wanted: {
      Item: WantedRow,
      query: waitlist,
      empty: {
        icon: 'bell-outline',
        ...t('cities.waitlist.none', { returnObjects: true }),
        action: { title: t('cities.waitlist.seeOurs'), onPress: () => setShown('ours') },
      },
    },
  }[shown];
  const options = [
    { value: 'ours', label: t('cities.ours') },
    { value: 'wanted', label: dotted(t('cities.waitlist.title'), countSoFar(waitlist)) },
  ];
  return (
    <ListScreen
      {...list}
      title={t('operations.tools.Cities.title')}
      gap="sm"
      top={
        <>
          <ChipGroup name={t('cities.show')} options={options} value={shown} onChange={setShown} />
          {shown === 'wanted' && waitlist.items?.length ? (
            <Text variant="caption" color="muted">
              {t('cities.waitlist.note')}
            </Text>
          ) : null}
        </>
      }
      keyOf={({ name }) => name}
      renderItem={(city) => <Item city={city} onEdit={edit} />}
    />
  );
}
