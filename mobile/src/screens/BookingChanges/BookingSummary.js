import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import { carName } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';

export function BookingSummary({ booking: { service, car, timing, slotStart, slotEnd } }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const when = timing === 'slot' ? times.slot(slotStart, slotEnd) : t('changes.instant');
  return (
    <Card list>
      <ListRow icon="calendar-clock" title={service.name} note={`${carName(car)}\n${when}`} />
    </Card>
  );
}
