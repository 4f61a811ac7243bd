import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Screen } from '../../components';
import { useCities } from '../../queries/cities';
import { useMe } from '../../queries/me';
import { SetupAlerts } from '../Setup/SetupAlerts';
import { Board } from './Board';
import { CitySheet } from './CitySheet';

export default function DispatchBoardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const cities = useCities();
  const homeCityId = useMe()?.cityId;
  const [choosing, setChoosing] = useState(false);

  const all = cities.data?.items ?? [];
  const city =
    all.find(({ id }) => id === (route.params?.cityId ?? homeCityId)) ?? all.find(({ active }) => active) ?? all[0];

  function choose(cityId) {
    navigation.setParams({ cityId });
    setChoosing(false);
  }

  return (
    <Screen
      wide
      scroll={false}
      gap="md"
      title={t('dispatch.title')}
      subtitle={city && t(city.active ? `dispatch.auto.${city.autoDispatch ? 'on' : 'off'}` : 'dispatch.city.inactive')}
      actions={
        city && (
          <Button
            small
            variant="tinted"
            icon="map-marker-outline"
            title={city.name}
            label={t('dispatch.city.open', { name: city.name })}
            style={{ maxWidth: 170 }}
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      <QueryState query={cities}>
        {() =>
          city ? (
            <Board key={city.id} city={city} />
          ) : (
            <>
              <SetupAlerts />
              <EmptyState
                icon="city-variant-outline"
                title={t('dispatch.city.none')}
                message={t('dispatch.city.noneNote')}
                action={{ title: t('dispatch.city.add'), onPress: () => navigation.navigate('CityForm') }}
              />
            </>
          )
        }
      </QueryState>
      {choosing ? <CitySheet city={city} cities={all} onChoose={choose} onClose={() => setChoosing(false)} /> : null}
    </Screen>
  );
}
