import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../components';
import { useCities } from '../../queries/cities';
import { useMe, useUpdateMe } from '../../queries/me';
import { SetupAlerts } from '../Setup/SetupAlerts';
import { Board } from './Board';
import { CityButton } from './CityButton';
import { CitySheet } from './CitySheet';

export default function DispatchBoardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const cities = useCities();
  const homeCityId = useMe()?.cityId;
  const updateMe = useUpdateMe();
  const [choosing, setChoosing] = useState(false);

  const all = cities.data?.items ?? [];
  const city =
    all.find(({ id }) => id === (route.params?.cityId ?? homeCityId)) ?? all.find(({ active }) => active) ?? all[0];

  function choose(cityId) {
    navigation.setParams({ cityId });
    // The board and Slots open on it from now on.
    updateMe.mutate({ cityId });
    setChoosing(false);
  }

  return (
    <Screen
      wide
      scroll={false}
      gap="md"
      title={t('dispatch.title')}
      subtitle={city && t(city.active ? `dispatch.auto.${city.autoDispatch ? 'on' : 'off'}` : 'dispatch.city.inactive')}
      actions={city && <CityButton name={city.name} onPress={() => setChoosing(true)} />}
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
