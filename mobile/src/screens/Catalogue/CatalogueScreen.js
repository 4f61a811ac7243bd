import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components';
import { countSoFar, dotted } from '../../i18n/phrases';
import { useUnlistedCars } from '../../queries/catalogue';
import { ModelList } from './ModelList';
import { PartGrid } from './PartGrid';
import { PriceHistory } from './PriceHistory';
import { ServiceGrid } from './ServiceGrid';
import { UnlistedCars } from './UnlistedCars';

const SECTIONS = {
  services: ServiceGrid,
  parts: PartGrid,
  models: ModelList,
  unlisted: UnlistedCars,
  history: PriceHistory,
};

/** Each section is a whole list screen, and draws the same title and section chips. */
export default function CatalogueScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('services');
  const unlisted = useUnlistedCars();
  const List = SECTIONS[section];

  const options = Object.keys(SECTIONS).map((value) => ({
    value,
    label: dotted(t(`catalogue.sections.${value}`), value === 'unlisted' && countSoFar(unlisted)),
  }));
  const chips = <ChipGroup name={t('catalogue.section')} options={options} value={section} onChange={setSection} />;
  return <List frame={{ title: t('catalogue.title'), wide: true, gap: 'sm' }} chips={chips} onOpen={setSection} />;
}
