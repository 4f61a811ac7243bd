import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components';
import { carIcon } from './car-look';

const ADD = 'add';

/** Chooses which car the prices are for. A car added from here becomes the choice. */
export function CarPicker({ cars, value, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The car that the screen opened on, or that was just added, leads the row, so that it is in view.
  const [leading, setLeading] = useState(value);
  const countBeforeAdding = useRef(Infinity);

  useEffect(() => {
    if (cars.length <= countBeforeAdding.current) return;
    countBeforeAdding.current = Infinity;
    setLeading(cars.at(-1).id);
    onChange(cars.at(-1).id);
  }, [cars, onChange]);

  function choose(choice) {
    if (choice !== ADD) return onChange(choice);
    countBeforeAdding.current = cars.length;
    navigation.navigate('CarForm');
  }

  const ordered = [...cars].sort((a, b) => (b.id === leading) - (a.id === leading));
  const options = ordered.map((car) => ({
    value: car.id,
    icon: carIcon(car),
    label: car.model,
    note: cars.some((other) => other !== car && other.model === car.model)
      ? car.regNo
      : `${t(`garage.classes.${car.carClass}`)} · ${t(`garage.fuels.${car.fuel}`)}`,
  }));
  const add = { value: ADD, role: 'button', icon: 'plus', label: t('garage.add') };
  return <ChipGroup scroll name={t('garage.pricesFor')} options={[...options, add]} value={value} onChange={choose} />;
}
