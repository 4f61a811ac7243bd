import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Divider, Sheet, Switch } from '../../components';
import { useSaveCity } from '../../queries/city-admin';
import { useToday } from '../../queries/operations';

/** Turns auto-dispatch on or off for the city on the board, or moves the board to another. */
export function CitySheet({ city, cities, onChoose, onClose }) {
  const { t } = useTranslation();
  const save = useSaveCity(city.id);
  const today = useToday().data?.cities;
  const workIn = (id) => today && t('dispatch.city.today', { replace: today.find((figures) => figures.id === id) });
  const options = cities.map(({ id, name, active }) => ({
    value: id,
    title: name,
    note: active ? workIn(id) : t('dispatch.city.inactive'),
  }));
  return (
    <Sheet title={t('dispatch.city.title')} onClose={onClose}>
      <Switch
        label={t('dispatch.auto.label', { name: city.name })}
        note={t('dispatch.auto.note')}
        value={city.autoDispatch}
        disabled={save.isPending}
        error={save.error?.message}
        onChange={(autoDispatch) => save.mutate({ autoDispatch })}
      />
      <Divider />
      <ChoiceGroup name={t('dispatch.city.title')} options={options} value={city.id} onChange={onChoose} />
    </Sheet>
  );
}
